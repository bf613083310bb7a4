import { getErrorMessage } from '../../../api/errorMessages';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { isolateDirection } from '../../../utils/text';
import { useRemoveContactMutation } from '../profileQueries';

export function RemoveContactSheet({ user, isVisible, onClose }) {
  const removeMutation = useRemoveContactMutation();
  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      title={`Remove ${isolateDirection(user.displayName)}?`}
      message="They won't be told, and you keep your sessions and messages."
      confirmLabel="Remove"
      isLoading={removeMutation.isPending}
      error={getErrorMessage(removeMutation.error)}
      onConfirm={() => removeMutation.mutate(user.id, { onSuccess: onClose })}
      onClose={onClose}
      onHidden={removeMutation.reset}
    />
  );
}
