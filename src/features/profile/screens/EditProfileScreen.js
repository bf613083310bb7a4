import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorText } from '../../../components/ErrorText';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useActionAfterClose } from '../../../components/useActionAfterClose';
import { DisplayNameField } from '../components/DisplayNameField';
import { PhotoField } from '../components/PhotoField';
import { useProfileForm } from '../useProfileForm';

export function EditProfileScreen({ navigation }) {
  const form = useProfileForm();
  const [preventedAction, setPreventedAction] = useState(null);
  const keepEditing = () => setPreventedAction(null);
  const { closeThenRun, handleHidden } = useActionAfterClose(keepEditing);
  usePreventRemove(form.hasChanges && !form.isSaved, ({ data }) => setPreventedAction(data.action));

  // An effect, because the render after the save is what lifts `usePreventRemove`.
  useEffect(() => {
    if (form.isSaved) {
      navigation.goBack();
    }
  }, [form.isSaved, navigation]);

  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      <FormScrollView>
        <PhotoField photo={form.photo} />
        <DisplayNameField control={form.control} />
      </FormScrollView>
      <ScreenFooter>
        <ErrorText message={form.errorMessage} />
        <Button
          label="Save"
          disabled={!form.canSave}
          isLoading={form.isSaving}
          onPress={form.save}
        />
      </ScreenFooter>
      <ConfirmSheet
        isDestructive
        isVisible={preventedAction !== null}
        title="Discard your changes?"
        message="Your profile stays as it was."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={() => closeThenRun(() => navigation.dispatch(preventedAction))}
        onClose={keepEditing}
        onHidden={handleHidden}
      />
    </Screen>
  );
}
