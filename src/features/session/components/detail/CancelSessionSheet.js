import { getErrorMessage } from '../../../../api/errorMessages';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useCancelSessionMutation } from '../../sessionQueries';

export function CancelSessionSheet({ session, isVisible, onClose }) {
  const cancelMutation = useCancelSessionMutation(session.id);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Cancel this session?"
      message="Everyone in the group is told. You can't undo it."
      cancelLabel="Keep it"
      confirmLabel="Yes, cancel it"
      isDestructive
      isLoading={cancelMutation.isPending}
      error={getErrorMessage(cancelMutation.error)}
      onConfirm={() => cancelMutation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
