export { EXPIRY_ALERT_TIME, EXPIRY_WARNING_DAYS, listExpiryAlertDates } from './expiryReminders.js';
export { parseReminderId, REMINDER_KINDS } from './reminderId.js';
export { buildReminderSchedule } from './reminderSchedule.js';
export { STREAK_ALERT_TIME } from './reservedReminders.js';
export { THAW_ALERT_TIME } from './stockReminders.js';
