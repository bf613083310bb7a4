import { Badge } from '../../../components/Badge';

const STATUS_BADGES = {
  voting: { label: 'Voting', icon: 'poll', tone: 'accent' },
  locked: { label: 'Locked', icon: 'lock', tone: 'success' },
  restaurant_voting: { label: 'Picking food', icon: 'silverware-fork-knife', tone: 'info' },
  finalised: { label: 'Ticket ready', icon: 'ticket-confirmation', tone: 'primary' },
  done: { label: 'Played', icon: 'check', tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: 'close', tone: 'error' },
};

export function StatusBadge({ status }) {
  return <Badge {...STATUS_BADGES[status]} />;
}
