import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { showFailureToast, showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { calendarEventAdded } from './ticketSlice';

export function useAddToCalendarMutation(session, { onPermissionDenied }) {
  const { calendar, permissions } = useServices();
  const dispatch = useDispatch();
  return useMutation({
    async mutationFn() {
      if (!(await permissions.requestPermission('calendar'))) {
        onPermissionDenied();
      } else if (await calendar.addEvent(session.calendarEvent)) {
        dispatch(calendarEventAdded({ sessionId: session.id, start: session.calendarEvent.start }));
        showToast({ title: 'Added to your calendar' });
      }
    },
    onError: () =>
      showFailureToast("We couldn't open your calendar", 'Check that a calendar app is set up.'),
  });
}

export function useShareTicketMutation(ticketRef) {
  const { share, viewCapture } = useServices();
  return useMutation({
    mutationFn: async () => share.shareImage(await viewCapture.captureView(ticketRef.current)),
    onError: () => showFailureToast("We couldn't share the ticket", 'Try again in a moment.'),
  });
}
