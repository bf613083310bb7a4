import { MutationSheet } from '../../../components/MutationSheet';
import { isolateDirection } from '../../../utils/text';
import { useBlockUserMutation } from '../profileQueries';

export function BlockUserSheet({ user, ...sheetProps }) {
  const blockMutation = useBlockUserMutation();
  return (
    <MutationSheet
      isDestructive
      title={`Block ${isolateDirection(user.displayName)}?`}
      message="You won't see each other's messages, memories or public sessions. Sessions you already share stay. They won't be told."
      confirmLabel="Block"
      mutation={blockMutation}
      variables={user.id}
      {...sheetProps}
    />
  );
}
