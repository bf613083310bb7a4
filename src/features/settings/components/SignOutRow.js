import { useState } from 'react';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useActionAfterClose } from '../../../components/useActionAfterClose';
import { useSignOutMutation } from '../../auth/authQueries';
import { SettingsRow } from './SettingsRow';

export function SignOutRow() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const { closeThenRun, handleHidden } = useActionAfterClose(closeSheet);
  const signOutMutation = useSignOutMutation();
  return (
    <>
      <SettingsRow
        icon="logout"
        title="Sign out"
        isLoading={signOutMutation.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isSheetOpen}
        title="Sign out of this phone?"
        message="Your sessions and chats stay in your account. Anything that hasn't been sent yet is lost."
        confirmLabel="Yes, sign out"
        onConfirm={() => closeThenRun(signOutMutation.mutate)}
        onClose={closeSheet}
        onHidden={handleHidden}
      />
    </>
  );
}
