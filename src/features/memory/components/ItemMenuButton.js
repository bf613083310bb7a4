import { useSelector } from 'react-redux';

import { ActionSheet } from '../../../components/ActionSheet';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { useActionAfterClose } from '../../../components/useActionAfterClose';
import { useSheets } from '../../../components/useSheets';
import { isolateDirection } from '../../../utils/text';
import { selectUserId } from '../../auth/authSlice';
import { ReportSheet } from '../../profile/components/ReportSheet';

const DELETION_MESSAGES = {
  memory: "It's deleted for everyone, with its likes and comments.",
  comment: "It's deleted for everyone.",
};

/** Lets the author delete `item` and anyone else report it. `type` is memory or comment. */
export function ItemMenuButton({ type, item, color, deleteMutation }) {
  const isOwn = useSelector(selectUserId) === item.author.id;
  const { openSheet, closeSheet, getSheetProps } = useSheets();
  const { closeThenRun, handleHidden } = useActionAfterClose(closeSheet);
  const action = isOwn
    ? {
        label: `Delete ${type}`,
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => openSheet('delete'),
      }
    : { label: `Report ${type}`, icon: 'flag-outline', onPress: () => openSheet('report') };

  return (
    <>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        label={`Options for this ${type}`}
        color={color}
        disabled={deleteMutation.isPending}
        onPress={() => openSheet('menu')}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        title={isOwn ? `Your ${type}` : `${isolateDirection(item.author.displayName)}'s ${type}`}
        actions={[action]}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title={`Delete this ${type}?`}
        message={DELETION_MESSAGES[type]}
        confirmLabel="Yes, delete"
        isDestructive
        onConfirm={() => closeThenRun(() => deleteMutation.mutate(item.id))}

        onHidden={handleHidden}
      />
      <ReportSheet target={{ type, id: item.id }} {...getSheetProps('report')} />
    </>
  );
}
