import { getErrorMessage } from '../api/errorMessages';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before it runs `mutation` with `variables`, and stays open to show a failure. */
export function MutationSheet({ mutation, variables, onClose, ...sheetProps }) {
  return (
    <ConfirmSheet
      isLoading={mutation.isPending}
      error={getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(variables, { onSuccess: onClose })}
      onClose={onClose}
      onHidden={mutation.reset}
      {...sheetProps}
    />
  );
}
