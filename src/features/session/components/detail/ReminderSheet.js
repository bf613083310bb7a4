import { formatDistanceToNowStrict } from 'date-fns';

import { getErrorMessage } from '../../../../api/errorMessages';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { SheetContent } from '../../../../components/SheetContent';
import { useActionAfterClose } from '../../../../components/useActionAfterClose';
import { formatNames } from '../../../../utils/text';
import { useVoteReminderMutation } from '../../organiserQueries';
import { getUnansweredParticipants } from '../../sessionRules';
import { useSessionLink } from '../../useSessionLink';

export function ReminderSheet({ session, isVisible, onClose }) {
  const reminderMutation = useVoteReminderMutation(session.id);
  const { shareReminder } = useSessionLink(session);
  const { closeThenRun, handleHidden } = useActionAfterClose(onClose);
  const names = getUnansweredParticipants(session).map(participant => participant.displayName);
  const wasSentRecently = new Date(session.nextReminderAt) > Date.now();

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} onHidden={handleHidden}>
      <SheetContent
        title="Send a reminder"
        subtitle={`Still to answer: ${formatNames(names)}. The reminder reaches those with the app or email updates.`}
        error={getErrorMessage(reminderMutation.error)}
        footer={
          <>
            {!wasSentRecently && (
              <Button
                icon="bell-ring-outline"
                label="Send reminder"
                isLoading={reminderMutation.isPending}
                onPress={() => reminderMutation.mutate()}
              />
            )}
            <Button
              variant={wasSentRecently ? 'primary' : 'secondary'}
              icon="export-variant"
              label="Message the group chat"
              onPress={() => closeThenRun(shareReminder)}
            />
          </>
        }
      >
        {wasSentRecently && (
          <Notice
            icon="check"
            tone="success"
            message={`Reminder sent. You can send another in ${formatDistanceToNowStrict(session.nextReminderAt)}.`}
          />
        )}
      </SheetContent>
    </BottomSheet>
  );
}
