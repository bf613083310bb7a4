import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SportTile } from '../../../components/SportTile';
import { isolateDirection } from '../../../utils/text';
import { useMergeGuestMutation } from '../participantQueries';

/** Asks whether the guest who opened the app from the web page is this account's owner. */
export function MergePrompt({ session, guestName, mergeToken, onDecline }) {
  const navigation = useNavigation();
  const mergeMutation = useMergeGuestMutation(mergeToken);
  const openSession = () => navigation.replace('Session', { sessionId: session.id });

  return (
    <Screen header={<ScreenHeader title={session.sport} subtitle={session.spotName} />}>
      <EmptyState
        illustration={<SportTile sport={session.sport} width={112} />}
        title={`Are you ${isolateDirection(guestName)}?`}
        message="If so, the answers you gave on the web move to your account, so you only count once."
      />
      <ScreenFooter>
        <Button
          label="Yes, that's me"
          isLoading={mergeMutation.isPending}
          onPress={() => mergeMutation.mutate(undefined, { onSuccess: openSession })}
        />
        <Button variant="secondary" label="No, I'm someone else" onPress={onDecline} />
      </ScreenFooter>
    </Screen>
  );
}
