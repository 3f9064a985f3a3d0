import { EXPIRY_WARNING_DAYS } from '@thyme-left/domain/reminders';
import { compact } from 'es-toolkit';
import { formatShortList } from './formatShortList';

const MAX_NAMES_IN_TITLE = 2;
const MAX_NAMES_IN_BODY = 8;

/** Returns the { title, body } of a reminder's notification. format is the result of createFormat. */
export function formatReminder(reminder, { t, format }) {
  if (reminder.kind === 'expiry') {
    return formatExpiryReminder(reminder, { t, format });
  }
  const values = {
    label: reminder.label,
    dayCount: reminder.dayCount,
    names: reminder.names && formatShortList(reminder.names, MAX_NAMES_IN_BODY, { t, format }),
    date: reminder.trialEndsOn && format.formatDate(reminder.trialEndsOn, 'long'),
  };
  return {
    title: t(`reminders.kinds.${reminder.kind}.title`, values),
    body: t(`reminders.kinds.${reminder.kind}.${reminder.isCanceled ? 'canceledBody' : 'body'}`, values),
  };
}

/** The title covers the most urgent foods. When they are too many for it, the body names them. */
function formatExpiryReminder(reminder, { t, format }) {
  const { dueNames, upcomingNames, recipeSuggestion, plannedLeftoversName, freezableName } = reminder;
  const formatGroup = (key, names) =>
    t(`reminders.kinds.expiry.${key}`, {
      names: formatShortList(names, MAX_NAMES_IN_BODY, { t, format }),
      count: names.length,
      dayCount: EXPIRY_WARNING_DAYS,
    });
  const isDue = dueNames.length > 0;
  const [groupKey, urgentNames] = isDue ? ['due', dueNames] : ['upcoming', upcomingNames];
  const fitsTitle = urgentNames.length <= MAX_NAMES_IN_TITLE;

  const recipeKey = recipeSuggestion?.isPlanned ? 'plannedRecipe' : 'recipe';
  const sentences = compact([
    !fitsTitle && formatGroup('names', urgentNames),
    isDue && upcomingNames.length > 0 && formatGroup('alsoUpcoming', upcomingNames),
    recipeSuggestion && t(`reminders.kinds.expiry.${recipeKey}`, recipeSuggestion),
    plannedLeftoversName && t('reminders.kinds.expiry.plannedLeftovers', { name: plannedLeftoversName }),
    freezableName && t('reminders.kinds.expiry.freeze', { name: freezableName }),
  ]);
  const body = sentences.join(' ') || t('reminders.kinds.expiry.check');
  return { title: formatGroup(fitsTitle ? groupKey : `${groupKey}Count`, urgentNames), body };
}
