import { getErrorCode } from './errors';

const DEFAULT_MESSAGE = 'Something went wrong. Try again in a moment.';

const MESSAGES_BY_CODE = {
  network_error: 'Check your connection and try again.',
  invalid_input: "Something you entered isn't valid. Check it and try again.",

  email_taken: 'That email already has an account. Sign in instead.',
  invalid_credentials: "That email and password don't match.",
  invalid_token: "You've been signed out. Sign in again.",

  session_not_found: "This session isn't available to you any more.",
  share_code_not_found: 'No session has that code. Check it, or ask for a new link.',
  member_removed: 'The organiser removed you from this session.',
  participant_not_found: 'That player has already left.',
  organiser_required: 'Only the organiser can do that.',
  organiser_cannot_leave: 'You organise this session, so cancel it instead.',
  session_voting: 'Lock a time first.',
  session_locked: 'The time is already locked.',
  session_restaurant_voting: 'The time is already locked.',
  session_finalised: 'Voting has closed. The ticket is ready.',
  session_cancelled: 'This session was cancelled.',
  session_done: 'This session has already been played.',

  slot_in_past: 'That time has already passed.',
  slot_too_far: 'That date is too far ahead.',
  slot_time_skipped: "The clocks change that night, so that time doesn't exist.",
  slot_duplicate: 'That time is already on the list.',
  slot_not_found: 'That time was removed.',
  slot_without_votes: 'A time needs at least one vote to be locked.',
  too_many_slots: 'You can offer up to 6 times.',
  last_slot: 'Add another time before you remove this one.',
  voting_started: "Voting has started, so times can't be removed.",

  option_not_found: "That restaurant isn't on the list any more.",
  option_duplicate: 'That restaurant is already on the list.',
  too_many_options: 'The list is full. Pick one of these.',
};

export function getCodeMessage(code) {
  return MESSAGES_BY_CODE[code] ?? DEFAULT_MESSAGE;
}

/** Returns the text that users see for a failed request, or undefined without an `error`. */
export function getErrorMessage(error) {
  return error ? getCodeMessage(getErrorCode(error)) : undefined;
}
