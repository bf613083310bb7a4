import { useState } from 'react';

import { ActionBar } from '../../../components/ActionBar';
import { FormScrollView } from '../../../components/FormScrollView';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { useSpotClock } from '../../place/placeQueries';
import { SlotEditor } from '../components/slots/SlotEditor';
import { createSessionScreen } from '../createSessionScreen';
import { useChangeTimeMutation } from '../organiserQueries';
import { getLockedSlot } from '../sessionRules';

function TimeForm({ session, navigation }) {
  const { formatDayAndTime, formatWeekdayAndTime } = useTimeFormat();
  const { localNow, zoneLabel } = useSpotClock({ lat: session.spotLat, lon: session.spotLon });
  const mutation = useChangeTimeMutation(session.id);
  const [originalSlot] = useState(getLockedSlot(session));
  const [slot, setSlot] = useState(originalSlot);
  const errorCode = slot.localStart <= localNow && 'slot_in_past';

  // The editor returns the current slot with an added one, or the current slot alone after an edit.
  function replaceSlot(slots) {
    setSlot(slots.find(candidate => candidate !== slot) ?? originalSlot);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Change time"
          subtitle={`Now ${formatDayAndTime(originalSlot.localStart)}`}
        />
      }
    >
      <FormScrollView>
        <SectionHeader title="Pick the new time" hint={zoneLabel} />
        <SlotEditor
          slots={[slot]}
          errorCodes={[errorCode]}
          localNow={localNow}
          canRemove={false}
          onChange={replaceSlot}
        />
        <Notice
          icon="information-outline"
          tone="neutral"
          message="Everyone keeps their place and is told about the new time."
        />
      </FormScrollView>
      <ActionBar
        caption="New time"
        value={formatWeekdayAndTime(slot.localStart)}
        label="Move the game"
        disabled={slot === originalSlot || Boolean(errorCode)}
        isLoading={mutation.isPending}
        onPress={() =>
          mutation.mutate(
            { localStart: slot.localStart, durationMin: slot.durationMin },
            { onSuccess: () => navigation.goBack() },
          )
        }
      />
    </Screen>
  );
}

export const ChangeTimeScreen = createSessionScreen(TimeForm);
