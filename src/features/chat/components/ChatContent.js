import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { getCodeMessage } from '../../../api/errorMessages';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { selectUserId } from '../../auth/authSlice';
import { useMessagesQuery } from '../chatQueries';
import { buildMessageRows } from '../messageRows';
import { useQueuedMessages, useQueueMessage } from '../useMessageQueue';
import { useReadTracking } from '../useReadTracking';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './composer/Composer';
import { MessageList } from './messages/MessageList';

const EMPTY_MESSAGES = {
  session: 'Sort out who brings what. Everyone who joined in the app can read this chat.',
  direct: 'Say hello, or suggest a game.',
};

function MessageListPlaceholder({ kind, query }) {
  if (query.data) {
    return (
      <EmptyState icon="hand-wave-outline" title="No messages yet" message={EMPTY_MESSAGES[kind]} />
    );
  }
  return query.isError ? (
    <ErrorState title="We couldn't load the messages" query={query} />
  ) : (
    <ChatSkeleton />
  );
}

export function ChatContent({ conversation }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const listRef = useRef(null);
  const userId = useSelector(selectUserId);
  const query = useMessagesQuery(conversation.id);
  const entries = useQueuedMessages(conversation.id);
  const queueMessage = useQueueMessage(conversation.id);
  const rows = useMemo(
    () => buildMessageRows({ messages: query.data ?? [], entries, userId }),
    [entries, query.data, userId],
  );
  const lastReceivedMessage = query.data?.find(message => message.senderId !== userId);
  useReadTracking(conversation.id, lastReceivedMessage?.sequence);

  function sendContent(content) {
    queueMessage(content);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.sm - paddingBottom}
      style={styles.content}
    >
      {rows.length > 0 ? (
        <MessageList listRef={listRef} rows={rows} query={query} onRetry={queueMessage} />
      ) : (
        <MessageListPlaceholder kind={conversation.kind} query={query} />
      )}
      <View style={[styles.footer, { paddingBottom }]}>
        {conversation.canSend ? (
          <Composer conversationId={conversation.id} onSend={sendContent} />
        ) : (
          <Notice
            icon="message-off-outline"
            tone="neutral"
            message={getCodeMessage('recipient_unavailable')}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
