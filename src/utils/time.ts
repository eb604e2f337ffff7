import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/ar';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import type { Locale } from '../i18n/locale';

dayjs.extend(utc);
dayjs.extend(timezone);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An RFC 3339 instant or a YYYY-MM-DD date from the server, or epoch milliseconds. */
export type Instant = string | number;

const CAIRO_TIME_ZONE = 'Africa/Cairo';
const DATE_PATTERN = 'YYYY-MM-DD';
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/**
 * Returns Cairo's wall-clock time as a UTC-mode value, which the phone's time zone cannot shift.
 *
 * A server string carries Cairo's offset and is read as written, because old phones lack Egypt's
 * daylight saving rules. Only instants made on the device need the phone's time zone data.
 */
function toCairoWallClock(instant: Instant): Dayjs {
  if (typeof instant === 'string' && !instant.endsWith('Z')) {
    return dayjs.utc(instant.slice(0, WALL_CLOCK_LENGTH));
  }
  return dayjs
    .utc(instant)
    .add(dayjs(instant).tz(CAIRO_TIME_ZONE).utcOffset(), 'minute');
}

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** Formats with a dayjs `pattern`. The result has Latin digits. */
export function formatCairoTime(
  instant: Instant,
  pattern: string,
  locale: Locale,
): string {
  return toCairoWallClock(instant).locale(locale).format(pattern);
}

/** Returns the Cairo calendar date as YYYY-MM-DD. */
export function getCairoDate(instant: Instant): string {
  return toCairoWallClock(instant).format(DATE_PATTERN);
}

export function getCairoHour(instant: Instant): number {
  return toCairoWallClock(instant).hour();
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getCairoWeekday(instant: Instant): number {
  return toCairoWallClock(instant).day();
}

export function getWeekdayName(
  weekday: number,
  pattern: 'ddd' | 'dddd',
  locale: Locale,
): string {
  return dayjs.utc(0).day(weekday).locale(locale).format(pattern);
}

/** Returns the count of Cairo calendar days from `reference` to `instant`: 1 for tomorrow. */
export function getDayDifference(instant: Instant, reference: Instant): number {
  return toCairoWallClock(instant)
    .startOf('day')
    .diff(toCairoWallClock(reference).startOf('day'), 'day');
}

/** Adds `amount` units to a YYYY-MM-DD `date`. */
export function addToDate(
  date: string,
  amount: number,
  unit: 'day' | 'year',
): string {
  return dayjs.utc(date).add(amount, unit).format(DATE_PATTERN);
}
