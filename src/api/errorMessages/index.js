import { getErrorCode } from '../errors';
import { AUTH_MESSAGES } from './auth';
import { CHAT_MESSAGES } from './chat';
import { COMMUNITY_MESSAGES } from './community';
import { LIMIT_MESSAGES } from './limits';
import { MEDIA_MESSAGES } from './media';
import { SESSION_MESSAGES } from './session';

const DEFAULT_MESSAGE = 'Something went wrong. Try again in a moment.';

const MESSAGES_BY_CODE = {
  network_error: 'Check your connection and try again.',
  invalid_input: "Something you entered isn't valid. Check it and try again.",
  service_unavailable: "We can't reach Third Half right now. Try again in a moment.",

  ...AUTH_MESSAGES,
  ...CHAT_MESSAGES,
  ...COMMUNITY_MESSAGES,
  ...LIMIT_MESSAGES,
  ...MEDIA_MESSAGES,
  ...SESSION_MESSAGES,
};

export function getCodeMessage(code) {
  return MESSAGES_BY_CODE[code] ?? DEFAULT_MESSAGE;
}

/** Returns the text that users see for a failed request, or undefined without an `error`. */
export function getErrorMessage(error) {
  return error ? getCodeMessage(getErrorCode(error)) : undefined;
}
