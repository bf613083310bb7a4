import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '../theme/theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

// With less height above the keyboard, a subtitle would push the first field out of view.
const MIN_HEIGHT_FOR_SUBTITLE = 400;

/** The layout inside a `BottomSheet`. A toast is hidden behind a modal, so `error` is inline. */
export function SheetContent({ leading, title, subtitle, error, footer, children }) {
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const fitsSubtitle = useWindowDimensions().height - keyboardHeight >= MIN_HEIGHT_FOR_SUBTITLE;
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
          {Boolean(subtitle) && fitsSubtitle && <Text color="textSecondary">{subtitle}</Text>}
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
