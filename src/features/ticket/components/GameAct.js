import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../../components/AvatarStack';
import { SportSurface } from '../../../components/SportSurface';
import { Text } from '../../../components/Text';
import { getSportStyle } from '../../../theme/sportStyles';
import { spacing } from '../../../theme/theme';
import { formatNames } from '../../../utils/text';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { formatDay, isInOtherTimeZone } from '../../../utils/wallTime';
import { getLockedSlot, getPlayers } from '../../session/sessionRules';
import { ActHeader } from './ActHeader';

// The longest sport name that fits on one line of a 320-point screen at the poster size.
const MAX_POSTER_LENGTH = 8;

function TicketField({ label, value }) {
  return (
    <View accessible style={styles.field}>
      <Text variant="caption" color="onColor">
        {label}
      </Text>
      <Text variant="heading" color="onColor">
        {value}
      </Text>
    </View>
  );
}

export function GameAct({ session }) {
  const { formatTimeRange } = useTimeFormat();
  const { color, icon } = getSportStyle(session.sport);
  const slot = getLockedSlot(session);
  const players = getPlayers(session);

  return (
    <SportSurface sport={session.sport} style={styles.act}>
      <ActHeader title="Act 1 · The game" icon={icon} color="onColor" />
      <Text
        variant={session.sport.length > MAX_POSTER_LENGTH ? 'display' : 'poster'}
        color="onColor"
        style={styles.sport}
      >
        {session.sport}
      </Text>
      <View style={styles.dateAndTime}>
        <TicketField label="Date" value={formatDay(slot.localStart)} />
        <TicketField
          label={isInOtherTimeZone(slot) ? session.timeZoneLabel : 'Time'}
          value={formatTimeRange(slot)}
        />
      </View>
      <TicketField label="Spot" value={session.spotName} />
      <View style={styles.players}>
        <AvatarStack avatars={players.map(player => player.avatar)} ringColor={color} size={28} />
        <Text variant="small" color="onColor" style={styles.names}>
          {formatNames(players.map(player => player.displayName))}
        </Text>
      </View>
    </SportSurface>
  );
}

const styles = StyleSheet.create({
  act: { gap: 14, padding: 22 },
  sport: { marginTop: spacing.md },
  dateAndTime: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, rowGap: 14 },
  field: { flexGrow: 1, flexShrink: 1, gap: 2 },
  players: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
});
