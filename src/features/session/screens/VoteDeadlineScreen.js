import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormScrollView } from '../../../components/FormScrollView';
import { IconTile } from '../../../components/IconTile';
import { RadioRow } from '../../../components/RadioRow';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { useSpotClock } from '../../place/placeQueries';
import { createSessionScreen } from '../createSessionScreen';
import { useVoteDeadlineMutation } from '../organiserQueries';
import { getSuggestedDeadlines } from '../slotRules';

function DeadlineForm({ session, navigation }) {
  const { DateTimePicker } = useServices();
  const { formatDayAndTime } = useTimeFormat();
  const { localNow, zoneLabel } = useSpotClock({ lat: session.spotLat, lon: session.spotLon });
  const mutation = useVoteDeadlineMutation(session.id);
  const [localDeadline, setLocalDeadline] = useState(session.localVoteDeadline);
  const [locksAtDeadline, setLocksAtDeadline] = useState(session.locksAtDeadline);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = [
    ...new Set([null, ...getSuggestedDeadlines(session.slots, localNow), localDeadline]),
  ];

  function confirmPickedTime(wallTime) {
    setIsPickerOpen(false);
    setLocalDeadline(wallTime);
  }

  return (
    <Screen header={<ScreenHeader title="Vote deadline" subtitle={session.sport} />}>
      <FormScrollView>
        <SectionHeader title="Answer by" hint={zoneLabel} />
        <Text color="textSecondary">Anyone who hasn't answered is reminded shortly before.</Text>
        <View role="radiogroup" aria-label="Deadline">
          {options.map(option => (
            <RadioRow
              key={option}
              leading={<IconTile icon={option ? 'timer-sand' : 'infinity'} />}
              title={option ? formatDayAndTime(option) : 'No deadline'}
              isSelected={option === localDeadline}
              onPress={() => setLocalDeadline(option)}
            />
          ))}
        </View>
        <Button
          variant="secondary"
          icon="calendar-clock"
          label="Other time"
          onPress={() => setIsPickerOpen(true)}
        />
        {localDeadline && (
          <SwitchRow
            title="Lock automatically"
            subtitle="The time with the most votes is locked. If it's a tie, we ask you."
            value={locksAtDeadline}
            onValueChange={setLocksAtDeadline}
          />
        )}
      </FormScrollView>
      <ScreenFooter>
        <ErrorText message={getErrorMessage(mutation.error)} />
        <Button
          label="Save deadline"
          isLoading={mutation.isPending}
          onPress={() =>
            mutation.mutate(
              { localDeadline, locksAtDeadline },
              { onSuccess: () => navigation.goBack() },
            )
          }
        />
      </ScreenFooter>
      <DateTimePicker
        isVisible={isPickerOpen}
        initialValue={localDeadline ?? localNow}
        onConfirm={confirmPickedTime}
        onCancel={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

export const VoteDeadlineScreen = createSessionScreen(DeadlineForm);
