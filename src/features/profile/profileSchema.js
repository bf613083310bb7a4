import { object, string } from 'yup';

export const MAX_DISPLAY_NAME_LENGTH = 30;
const MIN_DISPLAY_NAME_LENGTH = 2;

export const profileSchema = object({
  // The server counts code points, so a single emoji is one character.
  displayName: string()
    .trim()
    .test('min', 'Use at least 2 characters.', name => [...name].length >= MIN_DISPLAY_NAME_LENGTH),
});
