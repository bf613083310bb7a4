import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';

export function DiscoverScreen({ navigation }) {
  return (
    <Screen>
      <TabHeader title="Discover" />
      <EmptyState
        icon="compass-outline"
        title="Looking for a game?"
        message="Propose one and share its link with the people you'd like to play with."
      >
        <Button
          isPill
          icon="plus"
          label="New session"
          onPress={() => navigation.navigate('ChooseSport')}
        />
      </EmptyState>
    </Screen>
  );
}
