import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useActionAfterClose } from '../../../components/useActionAfterClose';
import { useSheets } from '../../../components/useSheets';
import { useSignOutMutation } from '../../auth/authQueries';
import { SettingsRow } from './SettingsRow';

export function SignOutRow() {
  const { openSheet, closeSheet, getSheetProps } = useSheets();
  const { closeThenRun, handleHidden } = useActionAfterClose(closeSheet);
  const signOutMutation = useSignOutMutation();
  return (
    <>
      <SettingsRow
        icon="logout"
        title="Sign out"
        isLoading={signOutMutation.isPending}
        onPress={() => openSheet('confirm')}
      />
      <ConfirmSheet
        isDestructive
        {...getSheetProps('confirm')}
        title="Sign out of this phone?"
        message="Your sessions and chats stay in your account. Anything that hasn't been sent yet is lost."
        confirmLabel="Yes, sign out"
        onConfirm={() => closeThenRun(signOutMutation.mutate)}

        onHidden={handleHidden}
      />
    </>
  );
}
