import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/theme';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';

/** The header of a stack screen. `children` follow the title. */
export function ScreenHeader({ title, subtitle, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      <HeaderTitle title={title} subtitle={subtitle} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
