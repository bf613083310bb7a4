import { showFailureToast, showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { isolateDirection } from '../../utils/text';

function buildInvitation(session) {
  const subject = `${isolateDirection(session.sport)} at ${isolateDirection(session.spotName)}`;
  const request =
    session.status === 'voting' ? 'Tap the time that works for you' : "Here's the plan";
  return `${subject}. ${request}: ${session.shareUrl}`;
}

export function useSessionLink(session) {
  const { clipboard, share } = useServices();
  return {
    shareLink: () =>
      share
        .shareText(buildInvitation(session))
        .catch(() => showFailureToast("We couldn't open sharing", 'Copy the link instead.')),
    copyLink() {
      clipboard.copyText(session.shareUrl);
      showToast({ title: 'Link copied' });
    },
  };
}
