import { View } from 'react-native';

import { ErrorText } from '../../../../components/ErrorText';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { radii, sizes, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { formatDuration } from '../../../../utils/wallTime';

export function SlotRowGroup({ children }) {
  return <View style={useStyles().group}>{children}</View>;
}

/** An offered time. Its duration and its removal are controls only where a handler is given. */
export function SlotRow({ slot, error, onEditDuration, onRemove }) {
  const styles = useStyles();
  const label = useTimeFormat().formatDayAndTime(slot.localStart);
  const duration = formatDuration(slot.durationMin);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text weight="semiBold">{label}</Text>
        <ErrorText message={error} />
      </View>
      <Touchable
        aria-label={`Length of ${label}: ${duration}`}
        disabled={!onEditDuration}
        style={styles.duration}
        onPress={onEditDuration}
      >
        <Text variant="small" color="textSecondary">
          {duration}
        </Text>
        {onEditDuration && <Icon name="chevron-down" size={16} color="textSecondary" />}
      </Touchable>
      {onRemove && (
        <IconButton variant="plain" icon="close" label={`Remove ${label}`} onPress={onRemove} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  group: {
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  duration: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
}));
