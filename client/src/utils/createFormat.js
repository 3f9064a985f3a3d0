import { toLocalInstant } from '@thyme-left/domain/dates';
import { format } from 'date-fns/format';
import { memoize } from 'es-toolkit';
import { createQuantityFormat } from './quantityFormat';

// Any date without a clock change serves to format a time of day.
const REFERENCE_DATE = '2000-01-01';
const PRICE_DECIMAL_COUNT = 2;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** Returns the functions that turn dates, numbers, money, lists and quantities into text for the user. */
export function createFormat({ t, locale, currency, measurementSystem }) {
  const getNumberFormat = memoize(
    (maximumFractionDigits) => new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits }),
  );
  const getMoneyFormat = memoize((isRounded) => {
    const digits = isRounded ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {};
    return new Intl.NumberFormat(locale.languageTag, { style: 'currency', currency, ...digits });
  });

  /** style is a key of common.dateFormats. */
  function formatDate(calendarDate, style = 'monthDay') {
    return format(toLocalInstant(calendarDate), t(`common.dateFormats.${style}`));
  }

  function formatDateRange(startDate, endDate) {
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    return `${formatDate(startDate)} – ${formatDate(endDate, isSameMonth ? 'day' : 'monthDay')}`;
  }

  /** time is 'HH:mm'. */
  function formatTime(time) {
    return format(toLocalInstant(REFERENCE_DATE, time), locale.uses24HourClock ? 'H:mm' : 'h:mm a');
  }

  function formatList(texts) {
    if (texts.length <= 1) {
      return texts.join('');
    }
    return t('common.list', { first: texts.slice(0, -1).join(', '), last: texts.at(-1) });
  }

  /** Returns { symbol, isPrefix }. It splits a formatted price, since Hermes on iOS lacks formatToParts. */
  function getCurrencySymbol() {
    const affixes = getMoneyFormat(true).format(1).split(getNumberFormat(0).format(1));
    const [prefix, suffix] = affixes.map((affix) => affix.replace(DIRECTION_MARKS, '').trim());
    return { symbol: prefix || suffix, isPrefix: prefix !== '' };
  }

  /** Returns price as the editable text of a price field: "80", "2.50", or "" for null. */
  function formatPriceInput(price) {
    const decimalCount = Number.isInteger(price) ? 0 : PRICE_DECIMAL_COUNT;
    return price === null ? '' : price.toFixed(decimalCount).replace('.', locale.decimalSeparator);
  }

  return {
    ...createQuantityFormat({ t, measurementSystem }),
    formatDate,
    formatDateRange,
    formatTime,
    formatList,
    formatPriceInput,
    getCurrencySymbol,
    formatNumber: (value, maximumFractionDigits = 0) => getNumberFormat(maximumFractionDigits).format(value),
    formatMoney: (price, { isRounded = false } = {}) => getMoneyFormat(isRounded).format(price),
  };
}
