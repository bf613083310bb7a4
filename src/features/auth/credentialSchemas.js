import { object, string } from 'yup';

const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com.';

const emailSchema = string()
  .trim()
  .required('Enter your email.')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: INVALID_EMAIL_MESSAGE,
    excludeEmptyString: true,
  });

export const signInSchema = object({
  email: emailSchema,
  password: string().required('Enter your password.'),
});

export const registrationSchema = object({
  email: emailSchema,
  password: string().min(8, 'Use at least 8 characters.').max(128, 'Use 128 characters or fewer.'),
});
