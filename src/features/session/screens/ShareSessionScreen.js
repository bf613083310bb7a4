import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { FormScrollView } from '../../../components/FormScrollView';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { InvitationCard } from '../components/create/InvitationCard';
import { StepHeader } from '../components/create/StepHeader';
import { createSessionScreen } from '../createSessionScreen';
import { useSessionLink } from '../useSessionLink';

function ShareStep({ session, navigation, route }) {
  const { shareLink, copyLink } = useSessionLink(session);
  const openShareSheet = useEffectEvent(shareLink);
  useEffect(() => {
    openShareSheet();
  }, []);

  const header = route.params.isRepeat ? (
    <ScreenHeader title={session.sport} subtitle="The group is invited again" />
  ) : (
    <StepHeader title={session.sport} stepNumber={3} />
  );

  return (
    <Screen header={header}>
      <FormScrollView>
        <View style={styles.introduction}>
          <Text role="heading" variant="headline">
            Your link is ready
          </Text>
          <Text color="textSecondary">
            Send it to the group. Friends vote in one tap, with or without the app.
          </Text>
        </View>
        <InvitationCard session={session} />
        <Card style={styles.linkCard}>
          <ListRow
            leading={<IconTile icon="link-variant" tone="accent" />}
            title={`Code ${session.shareCode.slice(0, 4)} ${session.shareCode.slice(4)}`}
            subtitle={session.shareUrl}
            trailing={<IconButton icon="content-copy" label="Copy link" onPress={copyLink} />}
          />
        </Card>
      </FormScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="export-variant"
            label="Share link"
            onPress={shareLink}
          />
          <Button
            label="See the votes"
            onPress={() => navigation.replace('Session', { sessionId: session.id })}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}

export const ShareSessionScreen = createSessionScreen(ShareStep);

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
  linkCard: { paddingVertical: spacing.xs },
});
