import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../../components/Skeleton';
import { radii, spacing } from '../../../../theme/theme';

export function HomeSkeleton() {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock height={196} radius={radii.hero} />
      <SkeletonBlock width={160} height={36} radius={radii.full} />
      {[0, 1, 2].map(index => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width={76} height={76} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="35%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  lines: { flex: 1, gap: 10 },
});
