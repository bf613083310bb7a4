import { useCallback, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

const MENU_ACTIONS = [{ name: 'longpress', label: 'Options' }];

/** Returns the props that call `openMenu` for a long press and for its accessibility action. */
export function getLongPressProps(openMenu) {
  return {
    accessibilityActions: MENU_ACTIONS,
    onAccessibilityAction: openMenu,
    onLongPress: openMenu,
  };
}

/** `sheet` names the visible sheet. `item` stays set, so a closing sheet keeps its content. */
export function useLongPressMenu() {
  const { haptics } = useServices();
  const [item, setItem] = useState(null);
  const [sheet, setSheet] = useState(null);
  const openMenu = useCallback(
    pressedItem => {
      haptics.playLongPress();
      setItem(pressedItem);
      setSheet('menu');
    },
    [haptics],
  );
  return { item, sheet, openMenu, openSheet: setSheet, closeSheet: () => setSheet(null) };
}
