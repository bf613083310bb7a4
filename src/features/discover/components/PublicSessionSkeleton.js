import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../theme/theme';

export function PublicSessionSkeleton({ cardCount }) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock height={110} radius={0} />
          <View style={styles.footer}>
            <View style={styles.details}>
              <SkeletonBlock width="70%" />
              <SkeletonBlock width="45%" />
            </View>
            <SkeletonBlock width={80} height={sizes.touchTarget} radius={radii.full} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { padding: 0, overflow: 'hidden' },
  footer: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  details: { flex: 1, gap: spacing.sm },
});
