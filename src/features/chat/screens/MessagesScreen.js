import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';

export function MessagesScreen() {
  return (
    <Screen>
      <TabHeader title="Messages" />
      <EmptyState
        icon="message-text-outline"
        title="No conversations yet"
        message="Your sessions and their votes are on Home."
      />
    </Screen>
  );
}
