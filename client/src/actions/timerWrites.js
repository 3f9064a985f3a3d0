import { createTimer } from '@thyme-left/domain/cooking';
import { editDeviceList } from './editDeviceList';

export function editTimers(repositories, edit) {
  return editDeviceList(repositories, 'timers', edit);
}

/** Starts a timer and resolves to its id. It replaces a timer that has fields.id, which must contain no colon. */
export async function addTimer(repositories, fields, { services }) {
  const timer = createTimer({ id: services.createId(), ...fields }, services.clock.now());
  await editTimers(repositories, (timers) => [...timers.filter(({ id }) => id !== timer.id), timer]);
  return timer.id;
}

export function removeTimers(repositories, shouldRemove) {
  return editTimers(repositories, (timers) => timers.filter((timer) => !shouldRemove(timer)));
}
