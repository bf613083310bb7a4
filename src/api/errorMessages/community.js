export const COMMUNITY_MESSAGES = {
  contact_blocked: "You've blocked this person. Unblock them first.",
  invalid_time_zone: "We don't know your phone's time zone. Check its date and time settings.",
  report_target_not_found: "That's already gone, so there's nothing to report.",
  target_is_caller: "That one's yours.",
  user_not_found: "This profile isn't available.",
};
