import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { spacing } from '../../../theme/theme';

export function SettingsLayout({ title, children }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gutter;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
