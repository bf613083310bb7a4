import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ActionBar } from '../../../components/ActionBar';
import { ErrorText } from '../../../components/ErrorText';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { getSportStyle } from '../../../theme/sportStyles';
import { SpotField } from '../../place/components/SpotField';
import { useSpotClock } from '../../place/placeQueries';
import { MaxPlayersField } from '../components/create/MaxPlayersField';
import { StepHeader } from '../components/create/StepHeader';
import { VisibilityField } from '../components/create/VisibilityField';
import { SlotEditor } from '../components/slots/SlotEditor';
import { useRecentSpotsQuery } from '../organiserQueries';
import { draftChanged, draftSubmitted, selectDraft } from '../sessionDraftSlice';
import { useCreateSessionMutation } from '../sessionQueries';
import { getSlotErrorCode, MAX_SLOT_COUNT } from '../slotRules';

// The share of the screen's height that is kept for search results below the spot field.
const RESULTS_HEIGHT_FRACTION = 0.25;

export function PlanSessionScreen({ navigation }) {
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const { data: recentSpots = [] } = useRecentSpotsQuery();
  const { sport, slots, spot, maxPlayers, visibility } = draft;
  const { localNow, zoneLabel } = useSpotClock(spot);
  const mutation = useCreateSessionMutation();
  const resultsHeight = useWindowDimensions().height * RESULTS_HEIGHT_FRACTION;
  const scrollRef = useRef(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorCodes = slots.map(slot => getSlotErrorCode(slot, { localNow, mutation }));
  const changeDraft = changes => dispatch(draftChanged(changes));

  function changeSpot(nextSpot) {
    // The validation errors of the slots applied to the previous spot's time zone.
    mutation.reset();
    changeDraft({ spot: nextSpot });
  }

  function openShareStep(session) {
    navigation.reset({
      index: 1,
      routes: [
        navigation.getState().routes[0],
        { name: 'ShareSession', params: { sessionId: session.id } },
      ],
    });
    setHasSubmitted(false);
    dispatch(draftSubmitted());
  }

  function submitDraft() {
    setHasSubmitted(true);
    if (slots.length === 0) {
      scrollRef.current.scrollTo({ y: 0 });
    } else if (!spot) {
      scrollRef.current.scrollToEnd();
    } else {
      const body = {
        id: draft.id,
        sport,
        slots,
        maxPlayers,
        visibility,
        spotName: spot.name,
        spotLat: spot.lat,
        spotLon: spot.lon,
      };
      mutation.mutate(body, { onSuccess: openShareStep });
    }
  }

  return (
    <Screen header={<StepHeader title={sport} stepNumber={2} />}>
      <FormScrollView ref={scrollRef} keyboardClearance={resultsHeight}>
        <SectionHeader title="Offer a few times" hint={zoneLabel} />
        <SlotEditor
          slots={slots}
          errorCodes={errorCodes}
          localNow={localNow}
          defaultDurationMin={getSportStyle(sport).durationMin}
          onChange={nextSlots => changeDraft({ slots: nextSlots })}
        />
        <ErrorText message={hasSubmitted && slots.length === 0 && 'Pick at least one time.'} />
        <SectionHeader title="Where?" />
        <SpotField
          spot={spot}
          recentSpots={recentSpots}
          error={hasSubmitted && !spot && 'Choose a spot from the search, or use your location.'}
          onChange={changeSpot}
        />
        <MaxPlayersField
          value={maxPlayers}
          onChange={value => changeDraft({ maxPlayers: value })}
        />
        <VisibilityField
          value={visibility}
          onChange={value => changeDraft({ visibility: value })}
        />
      </FormScrollView>
      <ActionBar
        avoidsKeyboard={false}
        caption="Times offered"
        value={`${slots.length} of ${MAX_SLOT_COUNT}`}
        label="Create link"
        disabled={errorCodes.some(Boolean)}
        isLoading={mutation.isPending}
        onPress={submitDraft}
      />
    </Screen>
  );
}
