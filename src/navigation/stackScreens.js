import { ChooseSportScreen } from '../features/session/screens/ChooseSportScreen';
import { EditSlotsScreen } from '../features/session/screens/EditSlotsScreen';
import { ParticipantsScreen } from '../features/session/screens/ParticipantsScreen';
import { PlanSessionScreen } from '../features/session/screens/PlanSessionScreen';
import { SessionPreviewScreen } from '../features/session/screens/SessionPreviewScreen';
import { SessionScreen } from '../features/session/screens/SessionScreen';
import { ShareSessionScreen } from '../features/session/screens/ShareSessionScreen';
import { TicketScreen } from '../features/ticket/screens/TicketScreen';

/** The screens that open above the tabs, by route name. */
export const STACK_SCREENS = {
  ChooseSport: ChooseSportScreen,
  EditSlots: EditSlotsScreen,
  Participants: ParticipantsScreen,
  PlanSession: PlanSessionScreen,
  Session: SessionScreen,
  SessionPreview: SessionPreviewScreen,
  ShareSession: ShareSessionScreen,
  Ticket: TicketScreen,
};
