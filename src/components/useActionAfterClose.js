import { useRef } from 'react';

/** Defers an action until a sheet is hidden. Pass `handleHidden` to the sheet's `onHidden`. */
export function useActionAfterClose(onClose) {
  const pendingAction = useRef(null);
  return {
    closeThenRun(action) {
      pendingAction.current = action;
      onClose();
    },
    handleHidden() {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
