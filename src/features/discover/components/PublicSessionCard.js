import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AvatarStack } from '../../../components/AvatarStack';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SportSurface } from '../../../components/SportSurface';
import { Text } from '../../../components/Text';
import { getSportStyle } from '../../../theme/sportStyles';
import { radii, sizes, spacing } from '../../../theme/theme';
import { createStylesHook, useTheme } from '../../../theme/ThemeContext';
import { formatCount, formatDistance, joinDetails } from '../../../utils/text';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { isInOtherTimeZone } from '../../../utils/wallTime';

function describeAvailability({ isLocked, maxPlayers, playerCount }) {
  if (!isLocked) {
    return `${playerCount} in the group`;
  }
  if (maxPlayers === null) {
    return `${playerCount} going`;
  }
  const vacancyCount = maxPlayers - playerCount;
  return vacancyCount > 0 ? `${formatCount(vacancyCount, 'place')} left` : 'Full · waitlist open';
}

function Banner({ session }) {
  const styles = useStyles();
  const { formatDayAndTime } = useTimeFormat();
  const { nextSlot, futureSlotCount, distanceMeters } = session;
  const hasOneTime = session.isLocked || futureSlotCount === 1;
  const time = joinDetails(
    formatDayAndTime(nextSlot.localStart),
    isInOtherTimeZone(nextSlot) && session.timeZoneLabel,
  );

  return (
    <SportSurface sport={session.sport} style={styles.banner}>
      <View style={styles.topRow}>
        <Icon name={getSportStyle(session.sport).icon} size={26} color="onColor" />
        {distanceMeters !== null && (
          <View style={styles.distance}>
            <Icon name="map-marker" size={14} color="onColor" />
            <Text hasLimitedScale variant="small" weight="semiBold" color="onColor">
              {formatDistance(distanceMeters)}
            </Text>
          </View>
        )}
      </View>
      <Text variant="title" color="onColor" numberOfLines={2}>
        {session.sport}
      </Text>
      <Text weight="medium" color="onColor">
        {hasOneTime ? time : `Voting on ${futureSlotCount} times`}
      </Text>
    </SportSurface>
  );
}

/** One control: "Join" leads to the same preview as the rest of the card. */
export function PublicSessionCard({ session }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { id: sessionId, isMember } = session;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(isMember ? 'Session' : 'SessionPreview', { sessionId })}
    >
      <Banner session={session} />
      <View style={styles.footer}>
        <View style={styles.details}>
          <Text weight="semiBold" numberOfLines={2} hasLimitedScale>
            {session.spotName}
          </Text>
          <View style={styles.players}>
            <AvatarStack
              avatars={session.playerAvatars}
              totalCount={session.playerCount}
              ringColor={colors.card}
              size={22}
            />
            <Text variant="small" color="textSecondary">
              {describeAvailability(session)}
            </Text>
          </View>
        </View>
        <View style={[styles.action, isMember && styles.joined]}>
          {isMember && <Icon name="check" size={18} color="success" />}
          <Text
            variant="label"
            hasLimitedScale
            weight="bold"
            color={isMember ? 'success' : 'onPrimary'}
          >
            {isMember ? 'Joined' : 'Join'}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { padding: 0, overflow: 'hidden' },
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 10,
  },
  distance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.onColorButton,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  details: { flex: 1, gap: 2 },
  players: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  joined: { paddingHorizontal: spacing.md, backgroundColor: colors.successFill },
}));
