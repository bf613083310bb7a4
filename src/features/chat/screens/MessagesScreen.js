import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList } from 'react-native';

import { loadNextPage } from '../../../api/pagination';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';
import { useLongPressMenu } from '../../../components/useLongPressMenu';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { useConversationListQuery } from '../chatQueries';
import { ConversationMenu } from '../components/conversations/ConversationMenu';
import { ConversationRow } from '../components/conversations/ConversationRow';

function ConversationList({ onLongPress }) {
  const navigation = useNavigation();
  const query = useConversationListQuery();
  const refreshControl = usePullToRefresh([query]);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  if (!query.data) {
    return query.isError ? (
      <ErrorState title="We couldn't load your messages" query={query} />
    ) : (
      <ListSkeleton leadingSize={52} />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="message-text-outline"
        title="No conversations yet"
        message="Every session has its own chat, and you can write to your contacts directly."
      >
        <Button isPill label="See my sessions" onPress={() => navigation.navigate('Home')} />
        <Button
          variant="link"
          label="Message a contact"
          onPress={() => navigation.navigate('Profile')}
        />
      </EmptyState>
    );
  }
  return (
    <FlatList
      ref={listRef}
      data={query.data}
      renderItem={({ item }) => (
        <ConversationRow
          conversation={item}
          onPress={() => navigation.navigate('Chat', { conversationId: item.id })}
          onLongPress={() => onLongPress(item)}
        />
      )}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

export function MessagesScreen() {
  const menu = useLongPressMenu();
  return (
    <Screen header={<TabHeader title="Messages" />}>
      <ConversationList onLongPress={menu.openMenu} />
      {menu.item && <ConversationMenu menu={menu} />}
    </Screen>
  );
}
