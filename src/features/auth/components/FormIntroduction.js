import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';

/** The icon and title above a form. `children` are the explanatory text. */
export function FormIntroduction({ icon, title, children }) {
  return (
    <View style={styles.introduction}>
      <IconTile icon={icon} tone="primary" size={56} />
      <Text role="heading" variant="headline" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.md },
});
