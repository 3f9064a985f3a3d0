import { MINUTES_PER_HOUR } from './timeUnits.js';

/** time is 'HH:mm'. */
export function parseTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return { hours, minutes };
}

/** Returns the minutes from midnight to time ('HH:mm'). */
export function toMinuteOfDay(time) {
  const { hours, minutes } = parseTime(time);
  return hours * MINUTES_PER_HOUR + minutes;
}

export function fromMinuteOfDay(minuteOfDay) {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
