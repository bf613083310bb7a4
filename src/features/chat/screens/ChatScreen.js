import { getErrorMessage } from '../../../api/errorMessages';
import { isNotFoundError } from '../../../api/errors';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SkeletonBlock } from '../../../components/Skeleton';
import { UnavailableState } from '../../../components/UnavailableState';
import { radii, sizes } from '../../../theme/theme';
import { useConversationQuery } from '../chatQueries';
import { ChatContent } from '../components/ChatContent';
import { ChatHeader } from '../components/ChatHeader';
import { ChatSkeleton } from '../components/ChatSkeleton';

function ChatPlaceholder({ query }) {
  if (isNotFoundError(query.error)) {
    return (
      <UnavailableState
        icon="message-off-outline"
        title="This chat isn't available"
        message={getErrorMessage(query.error)}
      />
    );
  }
  return query.isError ? (
    <ErrorState title="We couldn't load the chat" query={query} />
  ) : (
    <>
      <ChatSkeleton />
      <ScreenFooter>
        <SkeletonBlock height={sizes.touchTarget} radius={radii.full} />
      </ScreenFooter>
    </>
  );
}

/** The route takes `{sessionId}`, `{conversationId}` or, for a direct conversation, `{userId}`. */
export function ChatScreen({ route }) {
  const query = useConversationQuery(route.params);
  if (!query.data || isNotFoundError(query.error)) {
    return (
      <Screen header={<ScreenHeader title="Chat" />}>
        <ChatPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ChatHeader conversation={query.data} />}
      offlineMessage="You're offline. Messages will send when you're back."
    >
      <ChatContent conversation={query.data} />
    </Screen>
  );
}
