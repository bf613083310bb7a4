import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { sizes, spacing } from '../../../theme/theme';

const TITLE_WIDTHS = ['55%', '40%', '60%', '45%', '50%', '35%'];

export function RowsSkeleton() {
  return (
    <Skeleton style={styles.list}>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
          <View style={styles.text}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width="80%" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl, padding: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
