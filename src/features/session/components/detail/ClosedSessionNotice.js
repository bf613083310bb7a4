import { Notice } from '../../../../components/Notice';

const NOTICES = {
  cancelled: {
    icon: 'calendar-remove-outline',
    tone: 'error',
    message: 'This session was cancelled.',
  },
  done: { icon: 'flag-checkered', tone: 'success', message: 'This game has been played.' },
};

export function ClosedSessionNotice({ status }) {
  return status in NOTICES ? <Notice {...NOTICES[status]} /> : null;
}
