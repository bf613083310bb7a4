import { View } from 'react-native';

import { BrandMark } from '../../../components/BrandMark';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { joinDetails } from '../../../utils/text';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { getLockedSlot, getPlayers, getRestaurant } from '../../session/sessionRules';
import { ActHeader } from './ActHeader';

/** The ticket's lower part. When Act 2 is skipped, only the brand line remains. */
export function RestaurantAct({ session }) {
  const styles = useStyles();
  const mealTime = useTimeFormat().formatTime(getLockedSlot(session).localEnd);
  const restaurant = getRestaurant(session);
  const hasSecondAct = Boolean(restaurant) || session.isRestaurantPending;
  const details = restaurant
    ? [restaurant.address, restaurant.walkingMinutes && `${restaurant.walkingMinutes} min walk`]
    : ['The group is picking a restaurant'];

  return (
    <View style={styles.act}>
      {hasSecondAct && (
        <>
          <ActHeader title="Act 2 · The table" icon="silverware-fork-knife" color="onPrimary" />
          <View style={styles.restaurant}>
            <Text role="heading" variant="headline" color="onPrimary">
              {restaurant?.name ?? 'Still voting'}
            </Text>
            <Text weight="medium" color="onPrimary">
              {joinDetails(...details, `from\u00a0${mealTime}`)}
            </Text>
          </View>
        </>
      )}
      <View style={styles.footer}>
        <BrandMark size={32} />
        <Text weight="bold" color="onPrimary" style={styles.brandName}>
          Third Half
        </Text>
        {hasSecondAct && (
          <Text variant="small" weight="semiBold" color="onPrimary">
            Table for {getPlayers(session).length}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  act: {
    gap: spacing.gutter,
    padding: 22,
    paddingBottom: spacing.gutter,
    backgroundColor: colors.primary,
  },
  restaurant: { gap: spacing.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 2, marginLeft: -5 },
  brandName: { flexGrow: 1 },
}));
