import { InviteContactsScreen } from '../participant/screens/InviteContactsScreen';
import { ParticipantsScreen } from '../participant/screens/ParticipantsScreen';
import { TicketScreen } from '../ticket/screens/TicketScreen';
import { ChangeTimeScreen } from './screens/ChangeTimeScreen';
import { ChooseSportScreen } from './screens/ChooseSportScreen';
import { EditSessionScreen } from './screens/EditSessionScreen';
import { EditSlotsScreen } from './screens/EditSlotsScreen';
import { PlanSessionScreen } from './screens/PlanSessionScreen';
import { SessionPreviewScreen } from './screens/SessionPreviewScreen';
import { SessionScreen } from './screens/SessionScreen';
import { ShareSessionScreen } from './screens/ShareSessionScreen';
import { VoteDeadlineScreen } from './screens/VoteDeadlineScreen';

export const SESSION_SCREENS = {
  ChangeTime: ChangeTimeScreen,
  ChooseSport: ChooseSportScreen,
  EditSession: EditSessionScreen,
  EditSlots: EditSlotsScreen,
  InviteContacts: InviteContactsScreen,
  Participants: ParticipantsScreen,
  PlanSession: PlanSessionScreen,
  Session: SessionScreen,
  SessionPreview: SessionPreviewScreen,
  ShareSession: ShareSessionScreen,
  Ticket: TicketScreen,
  VoteDeadline: VoteDeadlineScreen,
};
