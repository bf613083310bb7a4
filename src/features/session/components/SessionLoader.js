import { isNotFoundError } from '../../../api/errors';
import { useSessionQuery } from '../sessionQueries';
import { SessionPlaceholder } from './SessionPlaceholder';

/** Calls `children` with a member's live session, or shows why there is none. */
export function SessionLoader({ sessionId, children }) {
  const query = useSessionQuery(sessionId);
  // A former member of a public session still receives its preview.
  const isUnavailable = isNotFoundError(query.error) || query.data?.viewerParticipantId === null;
  if (query.data && !isUnavailable) {
    return children(query.data);
  }
  return (
    <SessionPlaceholder
      query={query}
      unavailableMessage={
        isUnavailable && "You're no longer part of it, or it doesn't exist any more."
      }
    />
  );
}
