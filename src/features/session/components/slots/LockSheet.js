import { useState } from 'react';

import { getErrorMessage } from '../../../../api/errorMessages';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { SheetContent } from '../../../../components/SheetContent';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { useLockSessionMutation } from '../../sessionQueries';
import { getFutureSlots } from '../../sessionRules';
import { getLeaders } from '../../votes';
import { LockPreview } from './LockPreview';
import { SlotCard } from './SlotCard';

function LockForm({ session, onClose }) {
  const { formatWeekdayAndTime } = useTimeFormat();
  const lockMutation = useLockSessionMutation(session.id);
  const slots = getFutureSlots(session);
  // The selection is fixed on opening, so a live vote cannot change what the button locks.
  const [selectedId, setSelectedId] = useState(getLeaders(slots)[0]?.id);
  const [addsOwnVote, setAddsOwnVote] = useState(false);
  const selectedSlot = slots.find(slot => slot.id === selectedId && slot.voteCount > 0);

  return (
    <SheetContent
      title="Lock a time"
      subtitle={
        selectedSlot ? 'Voting closes and everyone is told.' : 'Pick a time with at least one vote.'
      }
      error={getErrorMessage(lockMutation.error)}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Not yet" onPress={onClose} />
          <Button
            label={
              selectedSlot ? `Lock ${formatWeekdayAndTime(selectedSlot.localStart)}` : 'Lock a time'
            }
            disabled={!selectedSlot}
            isLoading={lockMutation.isPending}
            onPress={() =>
              lockMutation.mutate({ slotId: selectedId, addsOwnVote }, { onSuccess: onClose })
            }
          />
        </ButtonRow>
      }
    >
      {slots.map(slot => (
        <SlotCard
          key={slot.id}
          role="radio"
          session={session}
          slot={slot}
          isSelected={slot === selectedSlot}
          disabled={slot.voteCount === 0}
          onPress={() => setSelectedId(slot.id)}
        />
      ))}
      {selectedSlot && (
        <LockPreview
          session={session}
          slot={selectedSlot}
          addsOwnVote={addsOwnVote}
          onAddsOwnVoteChange={setAddsOwnVote}
        />
      )}
    </SheetContent>
  );
}

export function LockSheet({ session, isVisible, onClose }) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
      <LockForm session={session} onClose={onClose} />
    </BottomSheet>
  );
}
