import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radii, spacing } from '../../../theme/theme';

function PlaceholderContent({ query, unavailableMessage }) {
  const navigation = useNavigation();
  if (unavailableMessage) {
    return (
      <EmptyState
        icon="link-variant-off"
        title="This session isn't available"
        message={unavailableMessage}
      >
        <Button
          isPill
          variant="secondary"
          label="Back to Home"
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </EmptyState>
    );
  }
  if (query.isError) {
    return <ErrorState title="We couldn't load the session" query={query} />;
  }
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="50%" height={40} />
      <SkeletonBlock height={140} radius={radii.card} />
      <SkeletonBlock width="45%" height={20} />
      {[0, 1, 2].map(index => (
        <SkeletonBlock key={index} height={78} radius={radii.card} />
      ))}
    </Skeleton>
  );
}

/** The screen that is shown while `query` has no session: loading, failed or unavailable. */
export function SessionPlaceholder(props) {
  return (
    <Screen header={<ScreenHeader title="Session" />}>
      <PlaceholderContent {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md, padding: spacing.gutter } });
