import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { PermissionSheet } from '../../../components/PermissionSheet';
import { useActionAfterClose } from '../../../components/useActionAfterClose';
import { useSheets } from '../../../components/useSheets';
import { useAddToCalendarMutation } from '../ticketQueries';
import { selectCalendarStart } from '../ticketSlice';

const DUPLICATE_QUESTION = {
  title: 'Already in your calendar',
  message: 'You added this ticket before. Adding it again makes a second event.',
  confirmLabel: 'Add again',
};
const MOVED_QUESTION = {
  title: 'The time has changed',
  message:
    "Your calendar still has the old time. We can't remove that event, so delete it yourself.",
  confirmLabel: 'Add the new time',
};

export function AddToCalendarButton({ session }) {
  const { openSheet, closeSheet, getSheetProps } = useSheets();
  const { closeThenRun, handleHidden } = useActionAfterClose(closeSheet);
  const addMutation = useAddToCalendarMutation(session, {
    onPermissionDenied: () => openSheet('permission'),
  });
  const addedStart = useSelector(state => selectCalendarStart(state, session.id));
  const question = addedStart === session.calendarEvent.start ? DUPLICATE_QUESTION : MOVED_QUESTION;

  return (
    <>
      <Button
        icon="calendar-plus"
        label="Add to calendar"
        isLoading={addMutation.isPending}
        onPress={() => (addedStart ? openSheet('duplicate') : addMutation.mutate())}
      />
      <ConfirmSheet
        {...getSheetProps('duplicate')}
        {...question}

        onConfirm={() => closeThenRun(addMutation.mutate)}
        onHidden={handleHidden}
      />
      <PermissionSheet
        {...getSheetProps('permission')}
        title="Calendar access is off"
        message="Allow calendar access in Settings to add this ticket."
      />
    </>
  );
}
