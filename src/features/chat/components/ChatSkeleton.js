import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radii, spacing } from '../../../theme/theme';

const BUBBLES = [
  { width: '62%', height: 56, alignItems: 'flex-start' },
  { width: '45%', height: 38, alignItems: 'flex-end' },
  { width: '70%', height: 38, alignItems: 'flex-start' },
  { width: '38%', height: 38, alignItems: 'flex-start' },
  { width: '55%', height: 56, alignItems: 'flex-end' },
];

export function ChatSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLES.map(({ width, height, alignItems }) => (
        <View key={width} style={{ alignItems }}>
          <SkeletonBlock width={width} height={height} radius={radii.tile} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.gutter,
    overflow: 'hidden',
  },
});
