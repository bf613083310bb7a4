import { useState } from 'react';

import { ActionBar } from '../../../components/ActionBar';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useSpotClock } from '../../place/placeQueries';
import { SlotEditor } from '../components/slots/SlotEditor';
import { SlotRow, SlotRowGroup } from '../components/slots/SlotRow';
import { createSessionScreen } from '../createSessionScreen';
import { useAddSlotsMutation, useRemoveSlotMutation } from '../sessionQueries';
import { countVoters, getFutureSlots } from '../sessionRules';
import { getSlotErrorCode, MAX_SLOT_COUNT } from '../slotRules';

function SavedSlots({ session, slots }) {
  const removeMutation = useRemoveSlotMutation(session.id);
  const canRemove = countVoters(session) === 0;
  return (
    <>
      <SectionHeader
        title="Already offered"
        hint={!canRemove && 'These stay: voting has started'}
      />
      <SlotRowGroup>
        {slots.map(slot => (
          <SlotRow
            key={slot.id}
            slot={slot}
            onRemove={canRemove ? () => removeMutation.mutate(slot.id) : undefined}
          />
        ))}
      </SlotRowGroup>
    </>
  );
}

function SlotsForm({ session }) {
  const [slots, setSlots] = useState([]);
  const { localNow, zoneLabel } = useSpotClock({ lat: session.spotLat, lon: session.spotLon });
  const mutation = useAddSlotsMutation(session.id);
  const savedSlots = getFutureSlots(session);
  const errorCodes = slots.map(slot => getSlotErrorCode(slot, { localNow, mutation }));

  return (
    <Screen header={<ScreenHeader title="Edit times" subtitle={session.sport} />}>
      <FormScrollView>
        <SectionHeader title="Offer more times" hint={zoneLabel} />
        <SlotEditor
          slots={slots}
          errorCodes={errorCodes}
          savedSlots={savedSlots}
          localNow={localNow}
          defaultDurationMin={session.slots.at(-1).durationMin}
          onChange={setSlots}
        />
        {savedSlots.length > 0 && <SavedSlots session={session} slots={savedSlots} />}
      </FormScrollView>
      <ActionBar
        caption="Times offered"
        value={`${savedSlots.length + slots.length} of ${MAX_SLOT_COUNT}`}
        label="Add times"
        disabled={slots.length === 0 || errorCodes.some(Boolean)}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate({ slots })}
      />
      <UnsavedChangesGuard
        hasChanges={slots.length > 0}
        isSaved={mutation.isSuccess}
        message="The new times won't be offered."
      />
    </Screen>
  );
}

export const EditSlotsScreen = createSessionScreen(SlotsForm);
