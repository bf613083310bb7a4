import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { radii, shadows, spacing } from '../../../../theme/theme';
import { DirectionsButton } from '../../../place/components/DirectionsButton';
import { PinnedMap } from '../../../place/components/PinnedMap';

/** The spot on its mini map. `children` follow it inside the card. */
export function SpotCard({ session, children }) {
  const { spotName, spotLat, spotLon } = session;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PinnedMap lat={spotLat} lon={spotLon} style={styles.map} />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={3}>
            {spotName}
          </Text>
          <Text variant="small" color="textSecondary">
            {session.note || `${session.visibility === 'public' ? 'Public' : 'Private'} session`}
          </Text>
        </View>
        <DirectionsButton name={spotName} lat={spotLat} lon={spotLon} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, borderRadius: radii.tile, ...shadows.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  map: { width: 84, height: 60 },
  text: { flex: 1 },
});
