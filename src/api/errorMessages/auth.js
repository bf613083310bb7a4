export const AUTH_MESSAGES = {
  email_taken: 'That email already has an account. Sign in instead.',
  invalid_credentials: "That email and password don't match.",
  invalid_token: "You've been signed out. Sign in again.",
};
