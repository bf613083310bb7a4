import { toggleItem } from '../../../../utils/toggleItem';
import { getFutureSlots } from '../../sessionRules';
import { useOptimisticVotes } from '../../useOptimisticVotes';
import { SlotList } from './SlotList';

export function SlotVoting({ session }) {
  const { choices, votedIds, setVotes } = useOptimisticVotes({
    session,
    choices: getFutureSlots(session),
    entryType: 'slotVotes',
  });
  const toggleVote = slotId => setVotes(toggleItem(votedIds, slotId));

  return <SlotList session={session} slots={choices} votedIds={votedIds} onToggle={toggleVote} />;
}
