import { useState } from 'react';

/** Tracks which one of a component's sheets is open. Spread `getSheetProps(name)` on each. */
export function useSheets() {
  const [openName, setOpenName] = useState(null);
  const closeSheet = () => setOpenName(null);
  return {
    openSheet: setOpenName,
    closeSheet,
    getSheetProps: name => ({ isVisible: name === openName, onClose: closeSheet }),
  };
}
