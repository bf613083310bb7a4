import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { MutationSheet } from '../../../components/MutationSheet';
import { TextButton } from '../../../components/TextButton';
import { showErrorToast } from '../../../components/Toast';
import { useSheets } from '../../../components/useSheets';
import { spacing } from '../../../theme/theme';
import { joinDetails } from '../../../utils/text';
import {
  formatPlayerCount,
  getPlayers,
  getViewer,
  getWaitlist,
  isAttending,
  isFull,
} from '../../session/sessionRules';
import { useAttendanceMutation } from '../participantQueries';

function describeAttendance({ attendance, waitlistPosition }) {
  return {
    unanswered: { title: 'Can you make it?', icon: 'help', tone: 'accent' },
    confirmed: { title: "You're playing", icon: 'check', tone: 'success' },
    waitlisted: {
      title: `You're number ${waitlistPosition} on the waitlist`,
      icon: 'timer-sand',
      tone: 'warning',
    },
    declined: { title: "You can't make it", icon: 'close', tone: 'neutral' },
  }[attendance];
}

/** The viewer's place in a locked session, with the controls to take or give up a place. */
export function AttendanceCard({ session }) {
  const navigation = useNavigation();
  const { openSheet, getSheetProps } = useSheets();
  const answerMutation = useAttendanceMutation(session.id, { onError: showErrorToast });
  const withdrawalMutation = useAttendanceMutation(session.id);
  const viewer = getViewer(session);
  const { title, icon, tone } = describeAttendance(viewer);
  const waitingCount = getWaitlist(session).length;
  const getAnswerProps = attending => ({
    isLoading: answerMutation.isPending && answerMutation.variables === attending,
    onPress: () => answerMutation.mutate(attending),
  });

  return (
    <Card style={[styles.card, isAttending(viewer) && styles.compactCard]}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <ListRow
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            subtitle={joinDetails(
              formatPlayerCount(getPlayers(session).length, session.maxPlayers),
              waitingCount > 0 && `${waitingCount} waiting`,
            )}
            onPress={() => navigation.navigate('Participants', { sessionId: session.id })}
          />
        </View>
        {isAttending(viewer) && (
          <TextButton label="Drop out" onPress={() => openSheet('withdraw')} />
        )}
      </View>
      {!isAttending(viewer) && (
        <ButtonRow>
          {viewer.attendance === 'unanswered' && (
            <Button variant="secondary" label="I can't make it" {...getAnswerProps(false)} />
          )}
          <Button
            label={isFull(session) ? 'Join the waitlist' : "I'm in"}
            {...getAnswerProps(true)}
          />
        </ButtonRow>
      )}
      <MutationSheet
        mutation={withdrawalMutation}
        variables={false}
        title="Drop out?"
        message="Your place goes to the next person. You stay in the group and its chat."
        cancelLabel="Keep my place"
        confirmLabel="Yes, drop out"
        isDestructive
        {...getSheetProps('withdraw')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  compactCard: { paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
});
