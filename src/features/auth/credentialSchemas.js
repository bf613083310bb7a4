import { object, string } from 'yup';

import { getErrorMessage } from '../../api/errorMessages';
import { getFieldErrorCodes } from '../../api/errors';

export const CODE_LENGTH = 6;

const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com.';

const emailSchema = string()
  .trim()
  .required('Enter your email.')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: INVALID_EMAIL_MESSAGE,
    excludeEmptyString: true,
  });

const newPasswordSchema = string()
  .min(8, 'Use at least 8 characters.')
  .max(128, 'Use 128 characters or fewer.');

const codeSchema = string().length(CODE_LENGTH, `Enter the ${CODE_LENGTH} digits from the email.`);

export const signInSchema = object({
  email: emailSchema,
  password: string().required('Enter your password.'),
});

export const registrationSchema = object({ email: emailSchema, password: newPasswordSchema });

export const resetCodeSchema = object({ email: emailSchema });

export const passwordResetSchema = object({ code: codeSchema, password: newPasswordSchema });

export const emailVerificationSchema = object({ code: codeSchema });

/** The server's email validation is stricter than `emailSchema`. */
export function getEmailFormErrorMessage(error) {
  const isEmailInvalid = getFieldErrorCodes(error).email === 'value_error';
  return isEmailInvalid ? INVALID_EMAIL_MESSAGE : getErrorMessage(error);
}
