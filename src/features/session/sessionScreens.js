import { ChooseSportScreen } from './screens/ChooseSportScreen';
import { EditSlotsScreen } from './screens/EditSlotsScreen';
import { ParticipantsScreen } from './screens/ParticipantsScreen';
import { PlanSessionScreen } from './screens/PlanSessionScreen';
import { SessionPreviewScreen } from './screens/SessionPreviewScreen';
import { SessionScreen } from './screens/SessionScreen';
import { ShareSessionScreen } from './screens/ShareSessionScreen';
import { TicketScreen } from '../ticket/screens/TicketScreen';

export const SESSION_SCREENS = {
  ChooseSport: ChooseSportScreen,
  EditSlots: EditSlotsScreen,
  Participants: ParticipantsScreen,
  PlanSession: PlanSessionScreen,
  Session: SessionScreen,
  SessionPreview: SessionPreviewScreen,
  ShareSession: ShareSessionScreen,
  Ticket: TicketScreen,
};
