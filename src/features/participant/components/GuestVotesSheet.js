import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { SheetContent } from '../../../components/SheetContent';
import { isolateDirection } from '../../../utils/text';
import { toggleItem } from '../../../utils/toggleItem';
import { SlotCard } from '../../session/components/slots/SlotCard';
import { getFutureSlots } from '../../session/sessionRules';
import { applyVotes, getVotedIds } from '../../session/votes';
import { useGuestSlotVotesMutation } from '../participantQueries';

function GuestVotesForm({ session, guest, onSaved }) {
  const mutation = useGuestSlotVotesMutation(session.id, guest.id);
  const slots = getFutureSlots(session);
  const [slotIds, setSlotIds] = useState(getVotedIds(slots, guest.id));

  return (
    <SheetContent
      title={`When can ${isolateDirection(guest.displayName)} play?`}
      error={getErrorMessage(mutation.error)}
      footer={
        <Button
          label={slotIds.length > 0 ? 'Save their answer' : "They can't make any"}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(slotIds, { onSuccess: onSaved })}
        />
      }
    >
      {applyVotes(slots, guest.id, slotIds).map(slot => (
        <SlotCard
          key={slot.id}
          session={session}
          slot={slot}
          isSelected={slotIds.includes(slot.id)}
          onPress={() => setSlotIds(toggleItem(slotIds, slot.id))}
        />
      ))}
    </SheetContent>
  );
}

export function GuestVotesSheet({ session, guest, isVisible, onClose }) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
      <GuestVotesForm session={session} guest={guest} onSaved={onClose} />
    </BottomSheet>
  );
}
