import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../theme/theme';
import { Skeleton, SkeletonBlock } from './Skeleton';

const TITLE_WIDTHS = ['45%', '30%', '55%', '40%', '50%'];

/** Placeholders of list rows. `children` are further blocks above them. */
export function ListSkeleton({
  hasAvatars = false,
  leadingSize = sizes.touchTarget,
  hasGutter = true,
  children,
}) {
  return (
    <Skeleton style={hasGutter && styles.gutter}>
      {children}
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <SkeletonBlock
            width={leadingSize}
            height={leadingSize}
            radius={hasAvatars ? radii.full : radii.control}
          />
          <View style={styles.text}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width="75%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1, gap: spacing.sm },
});
