import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextField } from '../../../components/TextField';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { SpotField } from '../../place/components/SpotField';
import { MaxPlayersField } from '../components/create/MaxPlayersField';
import { createSessionScreen } from '../createSessionScreen';
import { useRecentSpotsQuery, useUpdateSettingsMutation } from '../organiserQueries';

function SettingsForm({ session }) {
  const savedSpot = { name: session.spotName, lat: session.spotLat, lon: session.spotLon };
  const [spot, setSpot] = useState(savedSpot);
  const [note, setNote] = useState(session.note);
  const [maxPlayers, setMaxPlayers] = useState(session.maxPlayers);
  const { data: recentSpots = [savedSpot] } = useRecentSpotsQuery();
  const mutation = useUpdateSettingsMutation(session.id);

  const settings = {
    spotName: spot?.name,
    spotLat: spot?.lat,
    spotLon: spot?.lon,
    note,
    maxPlayers,
  };
  const hasChanges = Object.entries(settings).some(([name, value]) => value !== session[name]);

  return (
    <Screen header={<ScreenHeader title="Edit session" subtitle={session.sport} />}>
      <FormScrollView>
        <SectionHeader title="Where?" />
        <SpotField spot={spot} recentSpots={recentSpots} onChange={setSpot} />
        <SectionHeader title="Note" hint="Only the group sees it" />
        <TextField
          label="Note"
          isLabelHidden
          placeholder="Court 3, bring a light shirt"
          icon="note-text-outline"
          enterKeyHint="done"
          maxLength={200}
          value={note}
          onChangeText={setNote}
        />
        <MaxPlayersField value={maxPlayers} onChange={setMaxPlayers} />
      </FormScrollView>
      <ScreenFooter>
        <ErrorText message={getErrorMessage(mutation.error)} />
        <Button
          label="Save changes"
          disabled={!spot}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(settings)}
        />
      </ScreenFooter>
      <UnsavedChangesGuard
        hasChanges={hasChanges}
        isSaved={mutation.isSuccess}
        message="The session stays as it was."
      />
    </Screen>
  );
}

export const EditSessionScreen = createSessionScreen(SettingsForm);
