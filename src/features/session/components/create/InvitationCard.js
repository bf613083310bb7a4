import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { SportSurface } from '../../../../components/SportSurface';
import { Text } from '../../../../components/Text';
import { getSportStyle } from '../../../../theme/sportStyles';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { StatusBadge } from '../StatusBadge';

export function InvitationCard({ session }) {
  const styles = useStyles();
  const { formatDayAndTime } = useTimeFormat();
  return (
    <SportSurface sport={session.sport} style={styles.card}>
      <View style={styles.header}>
        <Icon name={getSportStyle(session.sport).icon} size={32} color="onColor" />
        <StatusBadge status={session.status} />
      </View>
      <View>
        <Text variant="display" color="onColor">
          {session.sport}
        </Text>
        <Text color="onColor">{session.spotName}</Text>
      </View>
      <View style={styles.slots}>
        {session.slots.map(slot => (
          <View key={slot.id} style={styles.slot}>
            <Text variant="small" weight="semiBold" color="onColor">
              {formatDayAndTime(slot.localStart)}
            </Text>
          </View>
        ))}
      </View>
    </SportSurface>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.hero },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  slot: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.onColorButton,
  },
}));
