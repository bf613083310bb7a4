import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

const LINE_PROPS = { numberOfLines: 1, hasLimitedScale: true };

/** The text of a header row. `isInverse` is for a surface that is black in both themes. */
export function HeaderTitle({ overline, title, subtitle, variant = 'heading', isInverse = false }) {
  const renderDetail = text =>
    Boolean(text) && (
      <Text
        variant="small"
        color={isInverse ? 'inverseTextSecondary' : 'textSecondary'}
        {...LINE_PROPS}
      >
        {text}
      </Text>
    );
  return (
    <View style={styles.text}>
      {renderDetail(overline)}
      <Text role="heading" variant={variant} color={isInverse ? 'onColor' : 'text'} {...LINE_PROPS}>
        {title}
      </Text>
      {renderDetail(subtitle)}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
