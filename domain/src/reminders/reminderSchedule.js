import { buildExpiryReminders } from './expiryReminders.js';
import {
  buildRecapReminders,
  buildStreakReminders,
  buildTimerReminders,
  buildTrialReminders,
} from './reservedReminders.js';
import { buildLowStockReminders, buildThawReminders } from './stockReminders.js';

/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_PENDING_REMINDERS = 60;

const NO_RECIPES = [];

/**
 * Returns every notification that must be pending at now, earliest first. Timers, streak, recap and trial always
 * have room; the earliest pantry reminders fill the rest of MAX_PENDING_REMINDERS.
 */
export function buildReminderSchedule({
  now,
  profile,
  pantryItems = [],
  recipes = NO_RECIPES,
  slots = [],
  thawNeeds = [],
  streak = null,
  entitlement = null,
  timers = null,
}) {
  const reservedReminders = takeUpcomingReminders(
    [
      ...buildTimerReminders({ timers: timers ?? [] }),
      ...buildTrialReminders({ entitlement }),
      ...(profile.reminder7pm ? buildStreakReminders({ streak }) : []),
      ...(profile.isOnboarded && profile.reminderRecap ? buildRecapReminders({ now }) : []),
    ],
    { now, maxCount: MAX_PENDING_REMINDERS },
  );
  const maxCount = MAX_PENDING_REMINDERS - reservedReminders.length;
  const pantryReminders = takeUpcomingReminders(
    [
      ...(profile.reminderExpiry ? buildExpiryReminders({ pantryItems, recipes, slots, profile, now, maxCount }) : []),
      ...(profile.reminderLowStock ? buildLowStockReminders({ pantryItems, now }) : []),
      ...(profile.reminderThaw ? buildThawReminders({ thawNeeds }) : []),
    ],
    { now, maxCount },
  );
  return [...reservedReminders, ...pantryReminders].sort(compareByDate);
}

function takeUpcomingReminders(reminders, { now, maxCount }) {
  return reminders
    .filter((reminder) => reminder.date > now)
    .sort(compareByDate)
    .slice(0, maxCount);
}

function compareByDate(first, second) {
  return first.date - second.date;
}
