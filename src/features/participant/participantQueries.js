import { useMutation, useQuery } from '@tanstack/react-query';

import { showErrorToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { isolateDirection } from '../../utils/text';
import { useAnnouncedMutation } from '../session/organiserQueries';
import { useSessionMutation } from '../session/sessionQueries';
import * as participantApi from './participantApi';

export function useAttendanceMutation(sessionId, options) {
  return useSessionMutation(
    attending => participantApi.setAttendance(sessionId, { attending }),
    options,
  );
}

export function useRemoveParticipantMutation(sessionId) {
  return useSessionMutation(participantId =>
    participantApi.removeParticipant(sessionId, participantId),
  );
}

export function useTransferSessionMutation(sessionId) {
  return useSessionMutation(participantId =>
    participantApi.transferSession(sessionId, { participantId }),
  );
}

export function useInviteContactsMutation(sessionId) {
  return useAnnouncedMutation(userIds => participantApi.inviteContacts(sessionId, { userIds }), {
    onError: showErrorToast,
  });
}

export function useReplaceShareCodeMutation(sessionId) {
  return useAnnouncedMutation(() => participantApi.replaceShareCode(sessionId));
}

export function useAddGuestMutation(sessionId) {
  return useSessionMutation(displayName => participantApi.addGuest(sessionId, { displayName }));
}

/** Stores a guest's slots. With no slot, the guest can't make any of them. */
export function useGuestSlotVotesMutation(sessionId, guestId) {
  return useSessionMutation(slotIds =>
    participantApi.setGuestSlotVotes(sessionId, guestId, {
      slotIds,
      isDeclined: slotIds.length === 0,
    }),
  );
}

export function useGuestAttendanceMutation(sessionId, guestId) {
  return useSessionMutation(
    attending => participantApi.setGuestAttendance(sessionId, guestId, { attending }),
    { onError: showErrorToast },
  );
}

export function useSharePersonalLinkMutation(session, guest) {
  const { share } = useServices();
  return useMutation({
    async mutationFn() {
      const { url } = await participantApi.createPersonalLink(session.id, guest.id);
      await share.shareText(
        `${isolateDirection(guest.displayName)}, this link is just for you: ${url}`,
      );
    },
    onError: showErrorToast,
  });
}

export function useMergePreviewQuery(mergeToken) {
  return useQuery({
    queryKey: ['mergePreview', mergeToken],
    queryFn: () => participantApi.previewGuestMerge({ mergeToken }),
    enabled: Boolean(mergeToken),
    gcTime: 0,
  });
}

export function useMergeGuestMutation(mergeToken) {
  return useSessionMutation(() => participantApi.mergeGuest({ mergeToken }), {
    onError: showErrorToast,
  });
}
