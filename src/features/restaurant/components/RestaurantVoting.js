import { PlaceCredit } from '../../place/components/PlaceCredit';
import { useOptimisticVotes } from '../../session/useOptimisticVotes';
import { RestaurantChoice } from './RestaurantChoice';

export function RestaurantVoting({ session }) {
  const { choices, votedIds, setVotes } = useOptimisticVotes({
    session,
    choices: session.restaurantOptions,
    entryType: 'restaurantVote',
  });

  return (
    <>
      {choices.map(option => {
        const isSelected = votedIds.includes(option.id);
        return (
          <RestaurantChoice
            key={option.id}
            session={session}
            option={option}
            isSelected={isSelected}
            onPress={() => setVotes(isSelected ? [] : [option.id])}
          />
        );
      })}
      <PlaceCredit />
    </>
  );
}
