import { useCallback, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useSheets } from './useSheets';

const MENU_ACTIONS = [{ name: 'longpress', label: 'Options' }];

/** Returns the props that call `openMenu` for a long press and for its accessibility action. */
export function getLongPressProps(openMenu) {
  return {
    accessibilityActions: MENU_ACTIONS,
    onAccessibilityAction: openMenu,
    onLongPress: openMenu,
  };
}

/** `useSheets` for a list. `openMenu(item)` opens the sheet named `menu`; `item` outlives it. */
export function useLongPressMenu() {
  const { haptics } = useServices();
  const [item, setItem] = useState(null);
  const { openSheet, closeSheet, getSheetProps } = useSheets();
  const openMenu = useCallback(
    pressedItem => {
      haptics.playLongPress();
      setItem(pressedItem);
      openSheet('menu');
    },
    [haptics, openSheet],
  );
  return { item, openMenu, openSheet, closeSheet, getSheetProps };
}
