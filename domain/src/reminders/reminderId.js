export const REMINDER_KINDS = ['expiry', 'lowStock', 'thaw', 'streak', 'recap', 'trial', 'cookingTimer', 'restTimer'];

const SEPARATOR = ':';

/**
 * Returns '<kind>:<key>' or '<kind>:<key>:<targetId>'. kind selects the channel and the screen that a tap opens,
 * key is unique within the kind, and targetId is the record that the screen shows.
 */
function createReminderId({ kind, key, targetId = null }) {
  return [kind, key, targetId]
    .filter((part) => part !== null)
    .map(encodeURIComponent)
    .join(SEPARATOR);
}

export function parseReminderId(reminderId) {
  const [kind, key = null, targetId = null] = reminderId.split(SEPARATOR).map(decodeURIComponent);
  return { kind, key, targetId };
}

/** Returns a reminder, { id, kind, date, ...details }. The client turns its details into text. */
export function createReminder({ kind, key, targetId, ...fields }) {
  return { id: createReminderId({ kind, key, targetId }), kind, ...fields };
}
