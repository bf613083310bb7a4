import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { useWebPages } from '../../settings/useWebPages';

function InlineLink(textProps) {
  return (
    <Text
      hasLimitedScale
      role="link"
      variant="small"
      weight="semiBold"
      color="accent"
      style={styles.link}
      {...textProps}
    />
  );
}

export function TermsNotice() {
  const { openServerPage } = useWebPages();
  return (
    <Text hasLimitedScale variant="small" color="textSecondary" align="center">
      By continuing you accept the{' '}
      <InlineLink onPress={() => openServerPage('/terms')}>Terms</InlineLink> and{' '}
      <InlineLink onPress={() => openServerPage('/privacy')}>Privacy&nbsp;policy</InlineLink>.
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
