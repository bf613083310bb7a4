import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { SheetContent } from '../../../components/SheetContent';
import { TextField } from '../../../components/TextField';
import { useAddGuestMutation } from '../participantQueries';

function GuestForm({ sessionId, onAdded }) {
  const [name, setName] = useState('');
  const mutation = useAddGuestMutation(sessionId);
  const addGuest = () => mutation.mutate(name, { onSuccess: onAdded });

  return (
    <SheetContent
      title="Add a player"
      subtitle="For someone who told you in person. You can answer for them."
      footer={<Button label="Add to the group" isLoading={mutation.isPending} onPress={addGuest} />}
    >
      <TextField
        label="Their name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        maxLength={30}
        value={name}
        error={getErrorMessage(mutation.error)}
        onChangeText={setName}
        onSubmitEditing={addGuest}
      />
    </SheetContent>
  );
}

export function AddGuestSheet({ sessionId, isVisible, onClose }) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
      <GuestForm sessionId={sessionId} onAdded={onClose} />
    </BottomSheet>
  );
}
