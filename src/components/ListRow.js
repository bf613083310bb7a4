import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A title and subtitle between optional elements. With `onPress` it is a control. */
export function ListRow({ leading, title, titleColor, subtitle, trailing, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...containerProps}>
      {leading}
      <View style={styles.text}>
        <Text variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});
