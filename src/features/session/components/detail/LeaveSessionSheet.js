import { useNavigation } from '@react-navigation/native';

import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useActionAfterClose } from '../../../../components/useActionAfterClose';
import { useLeaveSessionMutation } from '../../sessionQueries';

export function LeaveSessionSheet({ session, isVisible, onClose }) {
  const navigation = useNavigation();
  const leaveMutation = useLeaveSessionMutation(session.id, {
    onLeft: () => navigation.popToTop(),
  });
  // Leaving unmounts this screen, so the modal is dismissed first.
  const { closeThenRun, handleHidden } = useActionAfterClose(onClose);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Leave this session?"
      message="Your votes are removed and it disappears from your Home. Your photos and messages stay with the group, so delete any you don't want to leave behind first."
      cancelLabel="Stay"
      confirmLabel="Yes, leave"
      isDestructive
      onConfirm={() => closeThenRun(leaveMutation.mutate)}
      onClose={onClose}
      onHidden={handleHidden}
    />
  );
}
