import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';
import { useActionAfterClose } from './useActionAfterClose';

/** Asks before a screen with `hasChanges` closes, and closes the screen once `isSaved`. */
export function UnsavedChangesGuard({ hasChanges, isSaved, message }) {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState(null);
  const keepEditing = () => setPreventedAction(null);
  const { closeThenRun, handleHidden } = useActionAfterClose(keepEditing);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setPreventedAction(data.action);
  });
  // An effect, because the render after the save is what lifts `usePreventRemove`.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ConfirmSheet
      isDestructive
      isVisible={preventedAction !== null}
      title="Discard your changes?"
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => closeThenRun(() => navigation.dispatch(preventedAction))}
      onClose={keepEditing}
      onHidden={handleHidden}
    />
  );
}
