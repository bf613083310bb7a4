const KIND_STYLES = {
  arrival: { icon: 'account-plus-outline', tone: 'info' },
  cancelled: { icon: 'calendar-remove-outline', tone: 'error' },
  invited: { icon: 'email-outline', tone: 'accent' },
  locked: { icon: 'lock-outline', tone: 'success' },
  message: { icon: 'message-text-outline', tone: 'info' },
  player_left: { icon: 'account-minus-outline', tone: 'warning' },
  reminder: { icon: 'alarm', tone: 'accent' },
  rescheduled: { icon: 'calendar-clock-outline', tone: 'warning' },
  restaurant_final: { icon: 'ticket-confirmation-outline', tone: 'accent' },
  slot_full: { icon: 'account-group-outline', tone: 'success' },
  vote_reminder: { icon: 'poll', tone: 'accent' },
  waitlist_promoted: { icon: 'account-check-outline', tone: 'success' },
};

// A later server release can add kinds.
const DEFAULT_KIND_STYLE = { icon: 'bell-outline', tone: 'neutral' };

export const getKindStyle = kind => KIND_STYLES[kind] ?? DEFAULT_KIND_STYLE;

/** The switches of the settings screen. Each has the icon of its first kind. */
export const ALERT_CATEGORIES = [
  { kinds: ['reminder'], title: 'Reminders', subtitle: '2 hours before you play' },
  { kinds: ['locked'], title: 'Locked times', subtitle: 'The organiser picks the time' },
  {
    kinds: ['rescheduled', 'cancelled'],
    title: 'Changes of plan',
    subtitle: 'A session moves or is cancelled',
  },
  { kinds: ['restaurant_final'], title: 'Tickets', subtitle: 'The restaurant is chosen' },
  { kinds: ['invited'], title: 'Invitations', subtitle: 'Someone asks you to play' },
  { kinds: ['vote_reminder'], title: 'Votes due', subtitle: 'The group is waiting for you' },
  { kinds: ['waitlist_promoted'], title: 'Waitlist', subtitle: 'A place opens up for you' },
  { kinds: ['arrival', 'player_left'], title: 'Players', subtitle: 'Someone joins or drops out' },
  { kinds: ['slot_full'], title: 'Enough to play', subtitle: 'A time you offered fills up' },
  { kinds: ['message'], title: 'Messages', subtitle: 'Session chats and private messages' },
];
