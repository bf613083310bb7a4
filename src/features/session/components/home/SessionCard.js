import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../../../components/AvatarStack';
import { Card } from '../../../../components/Card';
import { SportTile } from '../../../../components/SportTile';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme/theme';
import { useTheme } from '../../../../theme/ThemeContext';
import { formatCount, joinDetails } from '../../../../utils/text';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { isInOtherTimeZone } from '../../../../utils/wallTime';
import { useSessionRoom } from '../../sessionEvents';
import { formatPlayerCount, isOpen } from '../../sessionRules';
import { StatusBadge } from '../StatusBadge';

/** Returns the text that needs the viewer's attention, if there is any. */
function getPrompt(summary) {
  if (!isOpen(summary)) {
    return null;
  }
  if (summary.lockedSlot) {
    return { unanswered: 'Can you make it?', waitlisted: "You're on the waitlist" }[
      summary.attendance
    ];
  }
  if (summary.futureSlotCount === 0) {
    return summary.isOrganiser ? 'Offer new times' : null;
  }
  return summary.hasVoted || summary.attendance === 'declined' ? null : 'Your vote is missing';
}

function describePlayers({ status, playerCount, maxPlayers }) {
  const suffix = { voting: 'in the group', cancelled: 'in the group', done: 'played' }[status];
  return suffix ? `${playerCount} ${suffix}` : formatPlayerCount(playerCount, maxPlayers);
}

export function SessionCard({ summary, onPress }) {
  const { colors } = useTheme();
  const { formatDayAndTime } = useTimeFormat();
  useSessionRoom(summary.id);
  const { lockedSlot, futureSlotCount } = summary;
  const prompt = getPrompt(summary);
  const details = lockedSlot
    ? [
        formatDayAndTime(lockedSlot.localStart),
        isInOtherTimeZone(lockedSlot) && summary.timeZoneLabel,
        summary.spotName,
      ]
    : [summary.spotName, futureSlotCount > 0 && `${formatCount(futureSlotCount, 'time')} offered`];

  return (
    <Card style={styles.card} onPress={onPress}>
      <SportTile sport={summary.sport} width={76} />
      <View style={styles.body}>
        <View style={[styles.row, styles.titleRow]}>
          <Text variant="heading" numberOfLines={1} style={styles.title}>
            {summary.sport}
          </Text>
          <StatusBadge status={summary.status} />
        </View>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {joinDetails(...details)}
        </Text>
        <View style={styles.row}>
          <AvatarStack
            avatars={summary.playerAvatars}
            totalCount={summary.playerCount}
            ringColor={colors.card}
            size={22}
          />
          <Text
            variant="small"
            weight={prompt ? 'bold' : 'regular'}
            color={prompt ? 'accent' : 'textSecondary'}
          >
            {prompt ?? describePlayers(summary)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  body: { flex: 1, gap: 3 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  titleRow: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
