export const LIMIT_MESSAGES = {
  body_too_large: "That's too long to send. Shorten it and try again.",
  too_many_emails: "We've sent a lot of emails just now. Try again in an hour.",
  too_many_exports: "You've exported your data a few times already. Try again in an hour.",
  too_many_guesses: 'Too many wrong codes came from this network. Try again in 10 minutes.',
  too_many_registrations: 'Too many sign-ups came from this network. Try again in 10 minutes.',
  too_many_reports: "You've sent a lot of reports. Try again in an hour, or contact support.",
  too_many_sign_ins: 'Too many sign-in attempts. Try again in 10 minutes.',
  too_many_uploads: "You've added a lot of files just now. Try again in 10 minutes.",
};
