import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { UnavailableState } from '../../../components/UnavailableState';
import { spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { createSessionScreen } from '../../session/createSessionScreen';
import { hasTicket, isOpen } from '../../session/sessionRules';
import { AddToCalendarButton } from '../components/AddToCalendarButton';
import { SlideIn } from '../components/SlideIn';
import { Ticket } from '../components/Ticket';
import { useShareTicketMutation } from '../ticketQueries';

function TicketContent({ session }) {
  const styles = useStyles();
  const ticketRef = useRef(null);
  const shareMutation = useShareTicketMutation(ticketRef);

  if (!hasTicket(session)) {
    const message = isOpen(session)
      ? 'It appears here once a time is locked.'
      : 'This session was cancelled.';
    return <UnavailableState icon="ticket-outline" title="No ticket" message={message} />;
  }
  return (
    <>
      <ScrollView>
        {/* Android can capture only a view that is not flattened away. */}
        <View ref={ticketRef} collapsable={false} style={styles.captureArea}>
          <SlideIn>
            <Ticket session={session} />
          </SlideIn>
        </View>
        {/* Only the group may see the note, so it stays out of the shared image. */}
        {Boolean(session.note) && (
          <View style={styles.note}>
            <Notice icon="note-text-outline" tone="neutral" message={session.note} />
          </View>
        )}
      </ScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="export-variant"
            label="Share"
            isLoading={shareMutation.isPending}
            onPress={() => shareMutation.mutate()}
          />
          {isOpen(session) && <AddToCalendarButton session={session} />}
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

function TicketPage({ session }) {
  return (
    <Screen header={<ScreenHeader title="Ticket" />}>
      <TicketContent session={session} />
    </Screen>
  );
}

export const TicketScreen = createSessionScreen(TicketPage);

const useStyles = createStylesHook(colors => ({
  captureArea: { padding: spacing.gutter, backgroundColor: colors.background },
  note: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
