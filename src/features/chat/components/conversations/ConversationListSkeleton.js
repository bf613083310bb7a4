import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../../components/Skeleton';
import { spacing } from '../../../../theme/theme';

const PREVIEW_WIDTHS = ['80%', '60%', '70%', '45%', '75%'];

export function ConversationListSkeleton() {
  return (
    <Skeleton style={styles.list}>
      {PREVIEW_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={52} height={52} />
          <View style={styles.text}>
            <SkeletonBlock width="40%" />
            <SkeletonBlock width={width} height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
