import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { radii, shadows, spacing } from '../../../../theme/theme';
import { DirectionsButton } from '../../../place/components/DirectionsButton';
import { PinnedMap } from '../../../place/components/PinnedMap';

/** The spot on its mini map. `children` follow it inside the card. */
export function SpotCard({ session, children }) {
  const isNarrow = useIsNarrowScreen();
  const { note, spotName, spotLat, spotLon } = session;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PinnedMap lat={spotLat} lon={spotLon} style={isNarrow ? styles.narrowMap : styles.map} />
        <View style={styles.text}>
          <Text hasLimitedScale variant="label" numberOfLines={3}>
            {spotName}
          </Text>
          <Text hasLimitedScale variant="small" color="textSecondary">
            {session.visibility === 'public' ? 'Public session' : 'Private session'}
          </Text>
        </View>
        <DirectionsButton name={spotName} lat={spotLat} lon={spotLon} />
      </View>
      {Boolean(note) && (
        <View style={styles.note}>
          <Icon name="note-text-outline" color="textSecondary" />
          <Text style={styles.text}>{note}</Text>
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, borderRadius: radii.tile, ...shadows.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  map: { width: 84, height: 60 },
  narrowMap: { width: 52, height: 52 },
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
