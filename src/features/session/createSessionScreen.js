import { isNotFoundError } from '../../api/errors';
import { SessionPlaceholder } from './components/SessionPlaceholder';
import { useSessionQuery } from './sessionQueries';

const UNAVAILABLE_MESSAGE = "You're no longer part of it, or it doesn't exist any more.";

/**
 * Returns a screen that loads the live session of `route.params.sessionId`. It renders `Content`
 * with the screen's props and `session`, or shows why there is none.
 */
export function createSessionScreen(Content) {
  return function SessionLoader(screenProps) {
    const query = useSessionQuery(screenProps.route.params.sessionId);
    // A former member of a public session still receives its preview.
    const isUnavailable = isNotFoundError(query.error) || query.data?.viewerParticipantId === null;
    if (query.data && !isUnavailable) {
      return <Content session={query.data} {...screenProps} />;
    }
    return (
      <SessionPlaceholder query={query} unavailableMessage={isUnavailable && UNAVAILABLE_MESSAGE} />
    );
  };
}
