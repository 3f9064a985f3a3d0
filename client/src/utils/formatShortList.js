/** Formats names as a list in which those beyond maxCount become "3 more". A single extra name is kept. */
export function formatShortList(names, maxCount, { t, format }) {
  const omittedCount = names.length - maxCount;
  if (omittedCount <= 1) {
    return format.formatList(names);
  }
  return format.formatList([...names.slice(0, maxCount), t('common.moreNames', { count: omittedCount })]);
}
