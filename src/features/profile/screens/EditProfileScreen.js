import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { DisplayNameField } from '../components/DisplayNameField';
import { PhotoField } from '../components/PhotoField';
import { useProfileForm } from '../useProfileForm';

export function EditProfileScreen() {
  const form = useProfileForm();

  return (
    <Screen header={<ScreenHeader title="Edit profile" />}>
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
          onPress={form.saveProfile}
        />
      </ScreenFooter>
      <UnsavedChangesGuard
        hasChanges={form.hasChanges}
        isSaved={form.isSaved}
        message="Your profile stays as it was."
      />
    </Screen>
  );
}
