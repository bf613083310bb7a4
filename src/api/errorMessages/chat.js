export const CHAT_MESSAGES = {
  conversation_not_found: "You're no longer part of this conversation.",
  message_not_found: 'That message is already gone.',
  recipient_unavailable: "You can't send messages to this person.",
  sender_required: 'You can only delete your own messages.',
};
