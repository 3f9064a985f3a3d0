import { readDeviceValue } from '../deviceValues';
import { editDeviceList } from '../editDeviceList';
import { removeTimers } from '../timerWrites';

// A session is { recipeId, servings, slotId, meal, stepIndex, activeAt }. The most recently active one is last.
const SESSIONS_ID = 'cookSessions';

export async function readSession(repositories, recipeId) {
  const sessions = await readDeviceValue(repositories, SESSIONS_ID);
  return sessions?.find((session) => session.recipeId === recipeId) ?? null;
}

export function saveSession(repositories, session) {
  return editDeviceList(repositories, SESSIONS_ID, (sessions) => [...omitSession(sessions, session.recipeId), session]);
}

/** Removes the session of recipeId and its timers. */
export async function removeSession(repositories, recipeId) {
  await editDeviceList(repositories, SESSIONS_ID, (sessions) => omitSession(sessions, recipeId));
  await removeTimers(repositories, (timer) => timer.recipeId === recipeId);
}

function omitSession(sessions, recipeId) {
  return sessions.filter((session) => session.recipeId !== recipeId);
}
