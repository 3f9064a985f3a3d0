import { createFakeStore } from './createFakeStore';

/** A clock at an adjustable offset from readBaseTime(). Moving it acts as a return to the foreground. */
export function createFakeClock({ readBaseTime = Date.now, storage } = {}) {
  const store = createFakeStore('clock', { offsetMs: 0 }, storage);

  function now() {
    return new Date(readBaseTime() + store.getState().offsetMs);
  }

  /** instant is a Date, or a string that Date parses. */
  function setNow(instant) {
    store.setState({ offsetMs: new Date(instant).getTime() - readBaseTime() });
  }

  function advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    const instant = now();
    instant.setDate(instant.getDate() + days);
    setNow(instant.getTime() + ((hours * 60 + minutes) * 60 + seconds) * 1000);
  }

  return { now, isInForeground: () => true, subscribe: store.subscribe, setNow, advance, store };
}
