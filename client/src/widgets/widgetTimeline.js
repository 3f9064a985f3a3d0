import { addDays } from '@thyme-left/domain/dates';
import { compareByExpiry, getDaysLeft, getItemPicture, isExpired } from '@thyme-left/domain/pantry';
import { projectStreak } from '@thyme-left/domain/progress';
import { partition, range } from 'es-toolkit';
import { LINK_PREFIX } from '../constants/links';
import { formatDaysLeft, getExpiryTone } from '../utils/pantryText';

/** Must equal the widget's name in app.config.js. */
export const WIDGET_NAME = 'KitchenWidget';

const TIMELINE_DAY_COUNT = 14;
const ROW_COUNT = 3;

/**
 * Returns the widget's content for each date from today on. The last entry stays until the app is opened, so it lists
 * no food. An absent text is '', because iOS stores the entries in a property list, which cannot hold null.
 */
export function buildWidgetTimeline({ pantryItems, streak, today }, t) {
  const datedItems = pantryItems.filter((item) => item.qty > 0 && item.expiresOn).sort(compareByExpiry);
  const entries = range(TIMELINE_DAY_COUNT).map((dayOffset) =>
    buildEntry({ datedItems, streak, date: addDays(today, dayOffset) }, t),
  );
  const lastEntry = buildEntry({ datedItems: [], streak, date: addDays(today, TIMELINE_DAY_COUNT) }, t);

  return [...entries, { ...lastEntry, emptyText: t('native.widget.outdated') }];
}

/** Returns the entry of timeline that applies on date: the first one if the clock was set back before it. */
export function findTimelineEntry(timeline, date) {
  return timeline.findLast((entry) => entry.date <= date) ?? timeline[0];
}

function buildEntry({ datedItems, streak, date }, t) {
  const { current, freezes, lastActiveDate } = projectStreak(streak, date);
  const [expiredItems, upcomingItems] = partition(datedItems, (item) => isExpired(item, date));

  return {
    date,
    streakText: String(current),
    streakLabel: t('native.widget.streakLabel'),
    isDayCounted: lastActiveDate === date,
    freezeText: t('native.widget.freezes', { count: freezes }),
    streakUrl: `${LINK_PREFIX}streak`,
    heading: t('native.widget.heading'),
    expiredText: expiredItems.length > 0 ? t('native.widget.expired', { count: expiredItems.length }) : '',
    rows: upcomingItems.slice(0, ROW_COUNT).map((item) => buildRow(item, date, t)),
    emptyText: t('native.widget.empty'),
    pantryUrl: `${LINK_PREFIX}pantry`,
  };
}

function buildRow(item, date, t) {
  const daysLeft = getDaysLeft(item.expiresOn, date);
  return {
    id: item.id,
    name: item.name,
    emoji: getItemPicture(item),
    daysLeftText: formatDaysLeft(daysLeft, t),
    tone: getExpiryTone(daysLeft),
  };
}
