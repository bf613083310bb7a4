import { MutationSheet } from '../../../components/MutationSheet';
import { isolateDirection } from '../../../utils/text';
import { useRemoveContactMutation } from '../profileQueries';

export function RemoveContactSheet({ user, ...sheetProps }) {
  const removeMutation = useRemoveContactMutation();
  return (
    <MutationSheet
      isDestructive
      title={`Remove ${isolateDirection(user.displayName)}?`}
      message="They won't be told, and you keep your sessions and messages."
      confirmLabel="Remove"
      mutation={removeMutation}
      variables={user.id}
      {...sheetProps}
    />
  );
}
