import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

/** The layout inside a `BottomSheet`. A toast is hidden behind a modal, so `error` is inline. */
export function SheetContent({ leading, title, subtitle, error, footer, children }) {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.section}
      >
        <View style={styles.header}>
          <View style={styles.titleRow}>
            {leading}
            <Text role="heading" variant={leading ? 'heading' : 'title'} style={styles.title}>
              {title}
            </Text>
          </View>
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
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  footer: { paddingTop: spacing.gutter },
});
