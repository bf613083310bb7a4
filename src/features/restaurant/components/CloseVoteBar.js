import { ActionBar } from '../../../components/ActionBar';
import { getLeaders } from '../../session/votes';

function describeStandings(options) {
  const leaders = getLeaders(options);
  if (leaders.length === 0) {
    return { caption: 'Restaurant', value: 'No votes yet' };
  }
  if (leaders.length > 1) {
    return { caption: "It's a tie", value: 'You decide' };
  }
  const totalVoteCount = options.reduce((sum, option) => sum + option.voteCount, 0);
  return {
    caption: `Leading, ${leaders[0].voteCount} of ${totalVoteCount}`,
    value: leaders[0].name,
  };
}

export function CloseVoteBar({ session, onPress }) {
  const options = session.restaurantOptions;
  if (options.length === 0) {
    return (
      <ActionBar caption="Restaurant" value="None nearby" label="Skip Act 2" onPress={onPress} />
    );
  }
  return <ActionBar {...describeStandings(options)} label="Close vote" onPress={onPress} />;
}
