import { extendTimer, pauseTimer, resumeTimer } from '@thyme-left/domain/cooking';
import { addTimer, editTimers, removeTimers } from './timerWrites';

export function createTimerActions(context) {
  const { database, services } = context;

  function updateTimer(timerId, update) {
    const now = services.clock.now();
    return database.runTransaction((repositories) =>
      editTimers(repositories, (timers) => timers.map((timer) => (timer.id === timerId ? update(timer, now) : timer))),
    );
  }

  return {
    startTimer: (fields) => database.runTransaction((repositories) => addTimer(repositories, fields, context)),
    pauseTimer: (timerId) => updateTimer(timerId, pauseTimer),
    resumeTimer: (timerId) => updateTimer(timerId, resumeTimer),
    extendTimer: (timerId, extraSeconds) => updateTimer(timerId, (timer, now) => extendTimer(timer, extraSeconds, now)),
    dismissTimer: (timerId) =>
      database.runTransaction((repositories) => removeTimers(repositories, ({ id }) => id === timerId)),
  };
}
