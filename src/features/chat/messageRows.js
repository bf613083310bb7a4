import { differenceInMinutes, isSameDay, max } from 'date-fns';

const MAX_GROUP_GAP_MINUTES = 5;

/** Returns a queue entry in the shape of a message, with `delivery`, `errorCode` and `file`. */
export function convertEntryToMessage({ id, targetId, payload, createdAt, errorCode }, senderId) {
  const { body, file } = payload;
  return {
    id,
    conversationId: targetId,
    senderId,
    senderName: 'You',
    type: file?.type ?? 'text',
    body,
    mediaUrl: file?.uri,
    width: file?.width,
    height: file?.height,
    durationSec: file?.durationSec,
    sentAt: createdAt,
    delivery: errorCode ? 'failed' : 'pending',
    errorCode,
    file,
  };
}

function isSameGroup(older, newer) {
  return (
    older?.senderId === newer?.senderId &&
    isSameDay(older.sentAt, newer.sentAt) &&
    differenceInMinutes(newer.sentAt, older.sentAt) < MAX_GROUP_GAP_MINUTES
  );
}

/** Returns the rows of the message list, newest first, with the unconfirmed `entries` as newest. */
export function buildMessageRows({ messages, entries, userId }) {
  const storedIds = new Set(messages.map(message => message.id));
  const queuedMessages = entries
    .filter(entry => !storedIds.has(entry.id))
    .map(entry => ({
      ...convertEntryToMessage(entry, userId),
      // An entry can be older than the message above it, but day separators must not go back.
      sentAt: max([entry.createdAt, messages[0]?.sentAt ?? 0]).toISOString(),
    }))
    .reverse();

  return [...queuedMessages, ...messages].map((message, index, allMessages) => {
    const [newer, older] = [allMessages[index - 1], allMessages[index + 1]];
    return {
      message,
      isOwn: message.senderId === userId,
      startsDay: !older || !isSameDay(older.sentAt, message.sentAt),
      startsGroup: !isSameGroup(older, message),
      endsGroup: !isSameGroup(message, newer),
    };
  });
}
