import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radii, spacing } from '../../../theme/theme';

const NAME_WIDTHS = ['45%', '30%', '55%'];

/** Placeholders of `PersonRow`. `children` are further blocks above them. */
export function PeopleSkeleton({ children }) {
  return (
    <Skeleton style={styles.list}>
      {children}
      {NAME_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={44} height={44} radius={radii.full} />
          <SkeletonBlock width={width} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
