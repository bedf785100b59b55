const CONVERSATION_GAP_MS = 12 * 3_600_000;

/**
 * Crisis lines stay for the rest of a conversation, which ends after twelve hours of silence.
 * `seenAt` is when the device last saw a sign in a message, sent or not. Times are in ms.
 */
export function isCrisisOngoing({ messages, seenAt, now }) {
  let startedAt = now;
  for (let index = messages.length - 1; index >= 0; index--) {
    const at = Date.parse(messages[index].at);
    if (startedAt - at > CONVERSATION_GAP_MS) break;
    if (messages[index].crisis) return true;
    startedAt = at;
  }
  return Boolean(seenAt) && startedAt - seenAt <= CONVERSATION_GAP_MS;
}
