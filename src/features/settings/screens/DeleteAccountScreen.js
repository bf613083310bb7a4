import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormScrollView } from '../../../components/FormScrollView';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { useDeleteAccountMutation } from '../settingsQueries';

const CONFIRMATION_TEXT = 'DELETE';
const CONSEQUENCES = [
  {
    icon: 'account-remove-outline',
    title: 'Your data is erased',
    subtitle: 'Your profile, contacts, votes, photos, videos, comments and likes.',
  },
  {
    icon: 'calendar-remove-outline',
    title: 'Your sessions are cancelled',
    subtitle: 'Upcoming ones you organise. To keep one, hand it to another player first.',
  },
  {
    icon: 'message-off-outline',
    title: 'Your messages are erased',
    subtitle: 'Others see “Deleted user” in their place.',
  },
];

export function DeleteAccountScreen() {
  const [text, setText] = useState('');
  const deleteMutation = useDeleteAccountMutation();
  const isMistyped = !CONFIRMATION_TEXT.startsWith(text.trim());

  return (
    <Screen header={<ScreenHeader title="Delete account" />}>
      <FormScrollView>
        <Notice icon="alert-outline" tone="error" message="This can't be undone." />
        <View>
          {CONSEQUENCES.map(({ icon, ...rowProps }) => (
            <ListRow key={icon} leading={<IconTile icon={icon} />} {...rowProps} />
          ))}
        </View>
        <TextField
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          value={text}
          error={isMistyped ? 'Type DELETE in capital letters.' : undefined}
          onChangeText={setText}
        />
      </FormScrollView>
      <ScreenFooter>
        <ErrorText message={getErrorMessage(deleteMutation.error)} />
        <Button
          variant="destructive"
          label="Delete my account"
          disabled={text.trim() !== CONFIRMATION_TEXT}
          isLoading={deleteMutation.isPending}
          onPress={() => deleteMutation.mutate()}
        />
      </ScreenFooter>
    </Screen>
  );
}
