import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../../../components/AvatarStack';
import { SportSurface } from '../../../../components/SportSurface';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { getSportStyle } from '../../../../theme/sportStyles';
import { radii, spacing } from '../../../../theme/theme';
import { isolateDirection, joinDetails } from '../../../../utils/text';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { formatCountdown, isInOtherTimeZone } from '../../../../utils/wallTime';
import { useSessionRoom } from '../../sessionEvents';
import { formatPlayerCount } from '../../sessionRules';
import { StatusBadge } from '../StatusBadge';

export function NextSessionCard({ summary, onPress }) {
  const { formatDayAndTime } = useTimeFormat();
  useSessionRoom(summary.id);
  const slot = summary.lockedSlot;
  const destinations = [summary.spotName, summary.restaurantName].filter(Boolean);

  return (
    <Touchable onPress={onPress}>
      <SportSurface sport={summary.sport} style={styles.card}>
        <View style={[styles.row, styles.header]}>
          <Text variant="caption" color="onColor">
            {joinDetails('Next up', formatCountdown(slot))}
          </Text>
          <StatusBadge status={summary.status} />
        </View>
        <View>
          <Text variant="display" color="onColor" numberOfLines={2}>
            {summary.sport}
          </Text>
          <Text variant="label" weight="medium" color="onColor">
            {joinDetails(
              formatDayAndTime(slot.localStart),
              isInOtherTimeZone(slot) && summary.timeZoneLabel,
            )}
          </Text>
          <Text color="onColor" numberOfLines={2}>
            {destinations.map(isolateDirection).join(', then ')}
          </Text>
        </View>
        <View style={styles.row}>
          <AvatarStack
            avatars={summary.playerAvatars}
            totalCount={summary.playerCount}
            ringColor={getSportStyle(summary.sport).color}
            size={28}
          />
          <Text color="onColor">{formatPlayerCount(summary.playerCount, summary.maxPlayers)}</Text>
        </View>
      </SportSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 18, borderRadius: radii.hero },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  header: { justifyContent: 'space-between' },
});
