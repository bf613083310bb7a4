import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { PermissionSheet } from '../../../components/PermissionSheet';
import { useActionAfterClose } from '../../../components/useActionAfterClose';
import { useSheets } from '../../../components/useSheets';
import { useAddToCalendarMutation } from '../ticketQueries';
import { selectCalendarStart } from '../ticketSlice';

export function AddToCalendarButton({ session }) {
  const { openSheet, closeSheet, getSheetProps } = useSheets();
  const { closeThenRun, handleHidden } = useActionAfterClose(closeSheet);
  const addMutation = useAddToCalendarMutation(session, {
    onPermissionDenied: () => openSheet('permission'),
  });
  const isAdded = useSelector(
    state => selectCalendarStart(state, session.id) === session.calendarEvent.start,
  );

  return (
    <>
      <Button
        icon="calendar-plus"
        label="Add to calendar"
        isLoading={addMutation.isPending}
        onPress={() => (isAdded ? openSheet('duplicate') : addMutation.mutate())}
      />
      <ConfirmSheet
        {...getSheetProps('duplicate')}
        title="Already in your calendar"
        message="You added this ticket before. Adding it again makes a second event."
        confirmLabel="Add again"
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
