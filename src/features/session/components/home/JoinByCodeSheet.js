import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorMessage } from '../../../../api/errorMessages';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { SheetContent } from '../../../../components/SheetContent';
import { TextField } from '../../../../components/TextField';
import { useActionAfterClose } from '../../../../components/useActionAfterClose';
import { useShareCodeLookupMutation } from '../../sessionQueries';

function CodeForm({ onFound }) {
  const [text, setText] = useState('');
  const lookupMutation = useShareCodeLookupMutation();
  const findSession = () => lookupMutation.mutate(text, { onSuccess: () => onFound(text) });

  return (
    <SheetContent
      title="Join a session"
      subtitle="Type the code or paste the link you were sent."
      footer={
        <Button
          label="Find session"
          disabled={!text.trim()}
          isLoading={lookupMutation.isPending}
          onPress={findSession}
        />
      }
    >
      <TextField
        label="Code or link"
        placeholder="ABCD 2345"
        icon="link-variant"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        value={text}
        error={getErrorMessage(lookupMutation.error)}
        onChangeText={setText}
        onSubmitEditing={findSession}
      />
    </SheetContent>
  );
}

export function JoinByCodeSheet({ isVisible, onClose }) {
  const navigation = useNavigation();
  const { closeThenRun, handleHidden } = useActionAfterClose(onClose);
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} onHidden={handleHidden}>
      <CodeForm
        onFound={shareCode =>
          closeThenRun(() => navigation.navigate('SessionPreview', { shareCode }))
        }
      />
    </BottomSheet>
  );
}
