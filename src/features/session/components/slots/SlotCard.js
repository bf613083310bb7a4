import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../../../components/AvatarStack';
import { Card } from '../../../../components/Card';
import { CheckMark } from '../../../../components/CheckMark';
import { Text } from '../../../../components/Text';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { spacing } from '../../../../theme/theme';
import { useTheme } from '../../../../theme/ThemeContext';
import { formatCount, formatNames, joinDetails } from '../../../../utils/text';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { formatDay } from '../../../../utils/wallTime';
import { getVoters } from '../../votes';
import { DateLabel } from './DateLabel';
import { VoteBar } from './VoteBar';

function formatVoteCount(voteCount, maxPlayers) {
  if (voteCount === 0) {
    return 'No votes yet';
  }
  return maxPlayers && voteCount <= maxPlayers
    ? `${voteCount} of ${maxPlayers}`
    : formatCount(voteCount, 'vote');
}

export function SlotCard({
  session,
  slot,
  role = 'checkbox',
  isSelected,
  disabled = false,
  onPress,
}) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const timeRange = useTimeFormat().formatTimeRange(slot);
  const voters = getVoters(session, slot);
  const voterNames =
    session.viewerParticipantId && formatNames(voters.map(voter => voter.displayName));
  const isFull = slot.voteCount >= (session.maxPlayers ?? Infinity);
  const voteSummary = joinDetails(
    formatVoteCount(slot.voteCount, session.maxPlayers),
    isFull ? 'enough to play' : voterNames,
  );

  return (
    <Card
      role={role}
      aria-label={`${formatDay(slot.localStart)}, ${timeRange}, ${voteSummary}`}
      aria-checked={isSelected}
      isSelected={isSelected}
      disabled={disabled}
      style={styles.card}
      onPress={onPress}
    >
      <DateLabel day={slot.localStart} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="label">{timeRange}</Text>
          <AvatarStack
            avatars={voters.map(voter => voter.avatar)}
            ringColor={isSelected ? colors.accentFill : colors.card}
            maxCount={isNarrow ? 2 : 4}
            size={22}
          />
        </View>
        <VoteBar fraction={slot.voteCount / (session.maxPlayers ?? session.participants.length)} />
        <Text
          variant="small"
          weight={isFull ? 'semiBold' : 'regular'}
          color={isFull ? 'success' : 'textSecondary'}
          numberOfLines={1}
        >
          {voteSummary}
        </Text>
      </View>
      {!disabled && <CheckMark isChecked={isSelected} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  body: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 26,
  },
});
