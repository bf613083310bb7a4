import { useNavigation } from '@react-navigation/native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** An `EmptyState` for content that does not exist or that the user may no longer see. */
export function UnavailableState(stateProps) {
  const navigation = useNavigation();
  return (
    <EmptyState {...stateProps}>
      <Button isPill variant="secondary" label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
