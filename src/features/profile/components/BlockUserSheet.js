import { getErrorMessage } from '../../../api/errorMessages';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { isolateDirection } from '../../../utils/text';
import { useBlockUserMutation } from '../profileQueries';

export function BlockUserSheet({ user, isVisible, onClose }) {
  const blockMutation = useBlockUserMutation();
  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      title={`Block ${isolateDirection(user.displayName)}?`}
      message="You won't see each other's messages, memories or public sessions. Sessions you already share stay. They won't be told."
      confirmLabel="Block"
      isLoading={blockMutation.isPending}
      error={getErrorMessage(blockMutation.error)}
      onConfirm={() => blockMutation.mutate(user.id, { onSuccess: onClose })}
      onClose={onClose}
      onHidden={blockMutation.reset}
    />
  );
}
