import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme/theme';
import { formatCount, isolateDirection, joinDetails } from '../../../../utils/text';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { formatDay, isInOtherTimeZone } from '../../../../utils/wallTime';
import {
  formatPlayerCount,
  getLockedSlot,
  getPlayers,
  hasAnswered,
  isOpen,
  isOrganiser,
} from '../../sessionRules';
import { StatusBadge } from '../StatusBadge';

export function SessionHeading({ session }) {
  const { formatTimeRange } = useTimeFormat();
  const slot = getLockedSlot(session);
  const answerCount = session.participants.filter(participant =>
    hasAnswered(session, participant),
  ).length;
  const details = slot
    ? [
        formatDay(slot.localStart),
        formatTimeRange(slot),
        isInOtherTimeZone(slot) && session.timeZoneLabel,
        isOpen(session) && formatPlayerCount(getPlayers(session).length, session.maxPlayers),
      ]
    : [
        `Organised by ${isOrganiser(session) ? 'you' : isolateDirection(session.organiserName)}`,
        answerCount > 0 && formatCount(answerCount, 'has answered', 'have answered'),
      ];

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="display" color="onColor" style={styles.title}>
          {session.sport}
        </Text>
        <StatusBadge status={session.status} />
      </View>
      <Text color="onColor">{joinDetails(...details)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
