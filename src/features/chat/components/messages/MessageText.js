import { tokenize } from 'linkifyjs';
import { StyleSheet } from 'react-native';

import { Text } from '../../../../components/Text';
import { showFailureToast } from '../../../../components/Toast';
import { useServices } from '../../../../services/ServicesContext';

// Other schemes, such as `file:`, stay plain text.
const OPENABLE_URL = /^(https?|mailto):/i;

/** Shows `body` with its web and email addresses as links. */
export function MessageText({ body, color, onLongPress }) {
  const { links } = useServices();
  const openUrl = url =>
    links.openUrl(url).catch(() => showFailureToast("We couldn't open that link"));

  function renderToken(token, index) {
    const url = token.toHref('https');
    if (!token.isLink || !OPENABLE_URL.test(url)) {
      return token.toString();
    }
    return (
      <Text
        key={index}
        role="link"
        weight="medium"
        color={color}
        style={styles.link}
        onPress={() => openUrl(url)}
        onLongPress={onLongPress}
      >
        {token.toString()}
      </Text>
    );
  }

  return <Text color={color}>{tokenize(body).map(renderToken)}</Text>;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
