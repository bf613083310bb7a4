import { showFailureToast, showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { useTimeFormat } from '../../utils/useTimeFormat';
import { buildPlanMessage, buildReminderMessage } from './groupMessages';

export function useSessionLink(session) {
  const { clipboard, share } = useServices();
  const { formatDayAndTime } = useTimeFormat();
  const shareText = text =>
    share
      .shareText(text)
      .catch(() => showFailureToast("We couldn't open sharing", 'Copy the link instead.'));

  return {
    shareLink: () => shareText(buildPlanMessage(session, formatDayAndTime)),
    shareReminder: () => shareText(buildReminderMessage(session)),
    copyLink() {
      clipboard.copyText(session.shareUrl);
      showToast({ title: 'Link copied' });
    },
  };
}
