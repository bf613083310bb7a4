import { useDispatch, useSelector } from 'react-redux';

import { getErrorMessage } from '../../../../api/errorMessages';
import { ActionSheet } from '../../../../components/ActionSheet';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { showToast } from '../../../../components/Toast';
import { entryRemoved } from '../../../../services/queueSlice';
import { useServices } from '../../../../services/ServicesContext';
import { isolateDirection } from '../../../../utils/text';
import { selectUserId } from '../../../auth/authSlice';
import { ReportSheet } from '../../../profile/components/ReportSheet';
import { useDeleteMessageMutation } from '../../chatQueries';

/** `menu` is the result of `useLongPressMenu`, with a stored or queued message as its item. */
export function MessageMenu({ menu }) {
  const { item: message, openSheet, closeSheet, getSheetProps } = menu;
  const { clipboard } = useServices();
  const dispatch = useDispatch();
  const isOwn = useSelector(selectUserId) === message.senderId;
  const deleteMutation = useDeleteMessageMutation();

  function copyBody() {
    clipboard.copyText(message.body);
    showToast({ title: 'Message copied' });
  }

  function confirmDeletion() {
    deleteMutation.reset();
    openSheet('delete');
  }

  function deleteMessage() {
    dispatch(entryRemoved(message.id));
    deleteMutation.mutate(message, { onSuccess: closeSheet });
    // The request is best effort for a queued message, which the server may or may not have.
    if (message.delivery) {
      closeSheet();
    }
  }

  return (
    <>
      <ActionSheet
        {...getSheetProps('menu')}
        title={isOwn ? 'Your message' : `Message from ${isolateDirection(message.senderName)}`}
        actions={[
          message.body && { label: 'Copy', icon: 'content-copy', onPress: copyBody },
          isOwn
            ? {
                label: 'Delete',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: confirmDeletion,
              }
            : { label: 'Report', icon: 'flag-outline', onPress: () => openSheet('report') },
        ]}
      />
      <ConfirmSheet
        isDestructive
        {...getSheetProps('delete')}
        title="Delete this message?"
        message={message.delivery ? "It won't be sent." : 'It disappears for everyone in the chat.'}
        confirmLabel="Yes, delete"
        isLoading={deleteMutation.isPending}
        error={message.delivery ? undefined : getErrorMessage(deleteMutation.error)}
        onConfirm={deleteMessage}
      />
      <ReportSheet target={{ type: 'message', id: message.id }} {...getSheetProps('report')} />
    </>
  );
}
