import { Notice } from '../../../../components/Notice';
import { SwitchRow } from '../../../../components/SwitchRow';
import { formatNames } from '../../../../utils/text';
import { previewAttendance } from '../../sessionRules';

function formatGroup(label, participants) {
  const names = participants.map(participant => participant.displayName);
  return names.length > 0 && `${label}: ${formatNames(names, { maxNameCount: Infinity })}`;
}

/** Who plays and who waits if `slot` is locked, with the offer to add the organiser's vote. */
export function LockPreview({ session, slot, addsOwnVote, onAddsOwnVoteChange }) {
  const { players, waitlist } = previewAttendance(session, slot, addsOwnVote);
  const lines = [formatGroup('Playing', players), formatGroup('Waitlist', waitlist)].filter(
    Boolean,
  );
  return (
    <>
      {!slot.voterIds.includes(session.viewerParticipantId) && (
        <SwitchRow
          title="I'm playing too"
          subtitle="You haven't voted for this time."
          value={addsOwnVote}
          onValueChange={onAddsOwnVoteChange}
        />
      )}
      <Notice icon="account-multiple-outline" tone="neutral" message={lines.join('\n')} />
    </>
  );
}
