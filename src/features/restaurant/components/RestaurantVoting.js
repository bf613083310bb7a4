import { PlaceCredit } from '../../place/components/PlaceCredit';
import { useOptimisticVotes } from '../../session/useOptimisticVotes';
import { setRestaurantVote } from '../restaurantApi';
import { RestaurantChoice } from './RestaurantChoice';

export function RestaurantVoting({ session }) {
  const { choices, votedIds, setVotes } = useOptimisticVotes({
    session,
    choices: session.restaurantOptions,
    sendVotes: ([optionId = null]) => setRestaurantVote(session.id, { optionId }),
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
