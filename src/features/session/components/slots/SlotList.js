import { Notice } from '../../../../components/Notice';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Text } from '../../../../components/Text';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { isInOtherTimeZone } from '../../../../utils/wallTime';
import { isOrganiser } from '../../sessionRules';
import { SlotCard } from './SlotCard';

/** The future `slots` of a session that is in voting. */
export function SlotList({ session, slots, votedIds, onToggle }) {
  const { formatDayAndTime } = useTimeFormat();
  const deadline = session.localVoteDeadline;
  if (slots.length === 0) {
    const nextStep = isOrganiser(session)
      ? 'Offer new ones, or the session is cancelled after a week.'
      : 'The organiser can offer new ones.';
    return (
      <Notice
        icon="clock-alert-outline"
        tone="warning"
        message={`All the times have passed. ${nextStep}`}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title="When can you play?"
        hint={deadline ? `Vote by ${formatDayAndTime(deadline)}` : 'Tap all that work'}
      />
      {slots.map(slot => (
        <SlotCard
          key={slot.id}
          session={session}
          slot={slot}
          isSelected={votedIds.includes(slot.id)}
          onPress={() => onToggle(slot.id)}
        />
      ))}
      {slots.some(isInOtherTimeZone) && (
        <Text variant="small" color="textSecondary" align="center">
          Times are in {session.timeZoneLabel}.
        </Text>
      )}
    </>
  );
}
