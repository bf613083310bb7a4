import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { spacing } from '../../../theme/theme';
import { joinDetails } from '../../../utils/text';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { getCuisineIcon } from '../cuisineIcons';

function describeHours({ hasListedHours, localClosingTime }, formatTime) {
  if (localClosingTime) {
    return `Open until ${formatTime(localClosingTime)}`;
  }
  return hasListedHours ? 'Open 24 hours' : 'Hours not listed';
}

/** A restaurant's description. `children` follow it. */
export function RestaurantCard({
  option,
  isSelected,
  showsAddress = false,
  children,
  ...cardProps
}) {
  const { formatTime } = useTimeFormat();
  const isNarrow = useIsNarrowScreen();
  const details = joinDetails(
    option.cuisine,
    option.walkingMinutes && `${option.walkingMinutes} min walk`,
    option.rating && `Rated ${option.rating.toFixed(1)}`,
  );
  return (
    <Card isSelected={isSelected} style={styles.card} {...cardProps}>
      <IconTile
        icon={getCuisineIcon(option.cuisine)}
        tone={isSelected ? 'primary' : 'neutral'}
        size={isNarrow ? 40 : 52}
      />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {option.name}
        </Text>
        <Text variant="small" color="textSecondary">
          {details || 'Added by the organiser'}
        </Text>
        {showsAddress && Boolean(option.address) && (
          <Text variant="small" color="textSecondary">
            {option.address}
          </Text>
        )}
        <Text variant="small" color={option.hasListedHours ? 'success' : 'textSecondary'}>
          {describeHours(option, formatTime)}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
