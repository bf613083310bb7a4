import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { DirectionsButton } from '../../place/components/DirectionsButton';
import { PlaceCredit } from '../../place/components/PlaceCredit';
import { getLockedSlot, getRestaurant, isOrganiser } from '../../session/sessionRules';
import { AddRestaurantButton } from './AddRestaurantButton';
import { RestaurantCard } from './RestaurantCard';
import { RestaurantVoting } from './RestaurantVoting';

function RestaurantResult({ session, mealTime }) {
  const restaurant = getRestaurant(session);
  if (!restaurant) {
    const message = session.isRestaurantPending
      ? 'The restaurant vote has no winner. The organiser can still pick one.'
      : 'Just the game this time, no restaurant.';
    return <Notice icon="silverware-fork-knife" tone="neutral" message={message} />;
  }
  const isOnMap = restaurant.lat !== null;
  return (
    <>
      <SectionHeader title="After the game" hint={`From ${mealTime}`} />
      <RestaurantCard option={restaurant} isSelected showsAddress>
        {isOnMap && (
          <DirectionsButton name={restaurant.name} lat={restaurant.lat} lon={restaurant.lon} />
        )}
      </RestaurantCard>
      {isOnMap && <PlaceCredit />}
    </>
  );
}

export function RestaurantSection({ session }) {
  const mealTime = useTimeFormat().formatTime(getLockedSlot(session).localEnd);
  const isVoting = session.status === 'restaurant_voting';
  if (!isVoting && session.status !== 'locked') {
    return <RestaurantResult session={session} mealTime={mealTime} />;
  }
  const nextStep = isOrganiser(session)
    ? 'Add one you know, or skip Act 2.'
    : 'The organiser can add one or skip Act 2.';

  return (
    <>
      <SectionHeader title="Restaurants" hint={isVoting && `Pick one for ${mealTime}`} />
      {isVoting ? (
        <RestaurantVoting session={session} />
      ) : (
        <Notice
          icon="map-search-outline"
          tone="neutral"
          message={`We found no restaurants within 5 km. ${nextStep}`}
        />
      )}
      {isOrganiser(session) && <AddRestaurantButton sessionId={session.id} />}
    </>
  );
}
