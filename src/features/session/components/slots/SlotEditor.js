import { useState } from 'react';

import { getCodeMessage } from '../../../../api/errorMessages';
import { showFailureToast } from '../../../../components/Toast';
import { useServices } from '../../../../services/ServicesContext';
import { addCalendarDays, buildWallTime, getDay } from '../../../../utils/wallTime';
import { getSuggestedTimes, insertSlot, MAX_SLOT_COUNT } from '../../slotRules';
import { DateStrip } from './DateStrip';
import { DurationSheet } from './DurationSheet';
import { SlotRow, SlotRowGroup } from './SlotRow';
import { TimeGrid } from './TimeGrid';

/**
 * Edits `slots`, a list of `{localStart, durationMin}` with one entry of `errorCodes` each.
 * `savedSlots` are the session's future slots, which count towards the limit.
 */
export function SlotEditor({
  slots,
  errorCodes,
  savedSlots = [],
  localNow,
  defaultDurationMin,
  canRemove = true,
  onChange,
}) {
  const { DateTimePicker } = useServices();
  const today = getDay(localNow);
  const firstDay = getDay(slots[0]?.localStart ?? '');
  const [selectedDay, setSelectedDay] = useState(
    firstDay >= today ? firstDay : addCalendarDays(today, 1),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [slotInEdit, setSlotInEdit] = useState(null);
  const allSlots = [...savedSlots, ...slots];
  const starts = allSlots.map(slot => slot.localStart);
  const suggestions = getSuggestedTimes(selectedDay, allSlots).map(time =>
    buildWallTime(selectedDay, time),
  );

  function addSlot(localStart) {
    if (starts.includes(localStart)) {
      showFailureToast(getCodeMessage('slot_duplicate'));
    } else if (starts.length >= MAX_SLOT_COUNT) {
      showFailureToast(getCodeMessage('too_many_slots'));
    } else {
      const durationMin = allSlots.at(-1)?.durationMin ?? defaultDurationMin;
      onChange(insertSlot(slots, { localStart, durationMin }));
    }
  }

  function toggleSlot(localStart) {
    const remainingSlots = slots.filter(slot => slot.localStart !== localStart);
    if (remainingSlots.length < slots.length) {
      onChange(remainingSlots);
    } else {
      addSlot(localStart);
    }
  }

  function addPickedSlot(localStart) {
    setIsPickerOpen(false);
    addSlot(localStart);
  }

  function setDuration(durationMin) {
    onChange(slots.map(slot => (slot === slotInEdit ? { ...slot, durationMin } : slot)));
    setSlotInEdit(null);
  }

  return (
    <>
      <DateStrip
        firstDay={today}
        selectedDay={selectedDay}
        markedDays={starts.map(getDay)}
        onSelect={setSelectedDay}
      />
      <TimeGrid
        wallTimes={suggestions}
        selectedWallTimes={starts}
        onToggle={toggleSlot}
        onPickOther={() => setIsPickerOpen(true)}
      />
      {slots.length > 0 && (
        <SlotRowGroup>
          {slots.map((slot, index) => (
            <SlotRow
              key={slot.localStart}
              slot={slot}
              error={errorCodes[index] && getCodeMessage(errorCodes[index])}
              onEditDuration={() => setSlotInEdit(slot)}
              onRemove={canRemove ? () => toggleSlot(slot.localStart) : undefined}
            />
          ))}
        </SlotRowGroup>
      )}
      <DateTimePicker
        isVisible={isPickerOpen}
        initialValue={suggestions[0]}
        onConfirm={addPickedSlot}
        onCancel={() => setIsPickerOpen(false)}
      />
      <DurationSheet
        isVisible={slotInEdit !== null}
        durationMin={slotInEdit?.durationMin}
        onSelect={setDuration}
        onClose={() => setSlotInEdit(null)}
      />
    </>
  );
}
