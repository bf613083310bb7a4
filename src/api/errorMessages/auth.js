export const AUTH_MESSAGES = {
  account_suspended: 'This account has been suspended. Contact support if this is a mistake.',
  code_invalid: 'That code is wrong or has expired. Check the latest email, or send a new code.',
  email_taken: 'That email already has an account. Sign in instead.',
  invalid_credentials: "That email and password don't match.",
  invalid_identity_token: "We couldn't confirm that sign-in. Try again.",
  invalid_token: "You've been signed out. Sign in again.",
  no_unverified_email: 'This account has no email left to confirm.',
  provider_unavailable: "That sign-in isn't available right now. Try later, or use your email.",
  too_many_codes: "We've sent you a lot of codes today. Try again tomorrow.",
};
