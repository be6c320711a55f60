import { msg, plural } from '@lingui/core/macro';
import type { Locale } from '@property-visit-notes/domain';
import { once } from 'es-toolkit';

import { getI18n } from './getI18n';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const MAX_RELATIVE_DAY_COUNT = 6;

/** Both write the day before the month and use a 24-hour clock. */
const DATE_LOCALES: Record<Locale, string> = { en: 'en-GB', fr: 'fr-FR' };

/** An ISO 8601 string, epoch milliseconds or a Date. */
type Instant = string | number | Date;

export interface DateFormatters {
  /** "7 Jan", with the year when it differs from that of `nowMs`. */
  formatDate: (instant: Instant, nowMs: number) => string;
  /** "Sat 9 Jan", with the year when it differs from that of `nowMs`. */
  formatWeekdayDate: (instant: Instant, nowMs: number) => string;
  /** "7 January 2027" */
  formatLongDate: (instant: Instant) => string;
  /** "14:30" */
  formatTime: (instant: Instant) => string;
  /** "today", "tomorrow", "yesterday", or else as `formatWeekdayDate`. */
  formatRelativeDay: (instant: Instant, nowMs: number) => string;
  /** "just now", "2 min ago", "3 h ago", "2 days ago", or else as `formatDate`. */
  formatTimeAgo: (instant: Instant, nowMs: number) => string;
}

/** Returns the number of local calendar days from `nowMs` to `instant`; negative in the past. */
function countCalendarDays(instant: Instant, nowMs: number): number {
  const getMidnightMs = (value: Instant): number => new Date(value).setHours(0, 0, 0, 0);
  // Rounding absorbs the hour gained or lost at a daylight saving change.
  return Math.round((getMidnightMs(instant) - getMidnightMs(nowMs)) / DAY_MS);
}

export function createDateFormatters(locale: Locale): DateFormatters {
  const i18n = getI18n(locale);

  function createFormatter(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
    const getFormat = once(() => new Intl.DateTimeFormat(DATE_LOCALES[locale], options));
    return (instant) => getFormat().format(new Date(instant));
  }

  function createDayFormatter(options: Intl.DateTimeFormatOptions): DateFormatters['formatDate'] {
    const formatWithoutYear = createFormatter(options);
    const formatWithYear = createFormatter({ ...options, year: 'numeric' });
    return (instant, nowMs) =>
      new Date(instant).getFullYear() === new Date(nowMs).getFullYear()
        ? formatWithoutYear(instant)
        : formatWithYear(instant);
  }

  const formatDate = createDayFormatter({ day: 'numeric', month: 'short' });
  const formatWeekdayDate = createDayFormatter({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });

  function formatRelativeDay(instant: Instant, nowMs: number): string {
    const dayCount = countCalendarDays(instant, nowMs);
    if (dayCount === 0) return i18n._(msg`today`);
    if (dayCount === 1) return i18n._(msg`tomorrow`);
    if (dayCount === -1) return i18n._(msg`yesterday`);
    return formatWeekdayDate(instant, nowMs);
  }

  function formatTimeAgo(instant: Instant, nowMs: number): string {
    const elapsedMs = nowMs - new Date(instant).getTime();
    const minuteCount = Math.floor(elapsedMs / MINUTE_MS);
    const hourCount = Math.floor(elapsedMs / HOUR_MS);
    const dayCount = Math.floor(elapsedMs / DAY_MS);
    if (minuteCount < 1) return i18n._(msg`just now`);
    if (hourCount < 1) return i18n._(msg`${minuteCount} min ago`);
    if (dayCount < 1) return i18n._(msg`${hourCount} h ago`);
    if (dayCount > MAX_RELATIVE_DAY_COUNT) return formatDate(instant, nowMs);
    return i18n._(msg`${plural(dayCount, { one: '# day ago', other: '# days ago' })}`);
  }

  return {
    formatDate,
    formatWeekdayDate,
    formatLongDate: createFormatter({ day: 'numeric', month: 'long', year: 'numeric' }),
    formatTime: createFormatter({ hour: '2-digit', minute: '2-digit' }),
    formatRelativeDay,
    formatTimeAgo,
  };
}
