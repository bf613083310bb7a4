import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

/** The layout inside a `BottomSheet`. A toast is hidden behind a modal, so `error` is inline. */
export function SheetContent({ title, subtitle, error, footer, children }) {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.section}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {Boolean(subtitle) && <Text color="textSecondary">{subtitle}</Text>}
        </View>
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.section, styles.footer]}>
          <ErrorText message={error} />
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingHorizontal: spacing.lg },
  header: { gap: spacing.xs, marginBottom: spacing.xs },
  footer: { paddingTop: spacing.gutter },
});
