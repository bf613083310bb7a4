import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { SheetContent } from './SheetContent';
import { useActionAfterClose } from './useActionAfterClose';

/**
 * A menu of `actions`, each `{label, icon, isDestructive, onPress}`; falsy entries are skipped.
 * `onPress` runs once the menu is hidden, so it can open another sheet.
 */
export function ActionSheet({ isVisible, leading, title, actions, onClose }) {
  const { closeThenRun, handleHidden } = useActionAfterClose(onClose);
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} onHidden={handleHidden}>
      <SheetContent leading={leading} title={title}>
        <View>
          {actions.filter(Boolean).map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              aria-label={label}
              leading={<IconTile icon={icon} tone={isDestructive ? 'error' : 'neutral'} />}
              title={label}
              titleColor={isDestructive ? 'error' : 'text'}
              onPress={() => closeThenRun(onPress)}
            />
          ))}
        </View>
      </SheetContent>
    </BottomSheet>
  );
}
