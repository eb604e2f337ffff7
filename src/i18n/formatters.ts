import type { TFunction } from 'i18next';
import { formatNumber, localizeDigits } from '../utils/digits';
import {
  DAY_MS,
  formatCairoTime,
  getCairoHour,
  getDayDifference,
  getWeekdayName,
  HOUR_MS,
  MINUTE_MS,
  toEpochMs,
  type Instant,
} from '../utils/time';
import type { Locale } from './locale';

interface DoctorNames {
  full_name_ar: string;
  full_name_en: string;
}

/** Display text in one locale. All times are Cairo time, and `now` is server time. */
export interface Formatters {
  /** "1,500" */
  formatNumber: (value: number) => string;
  /** Localizes the digits of `text` without grouping them, as for a syndicate number. */
  formatDigits: (text: string) => string;
  /** "EGP 450" */
  formatMoney: (amountEgp: number) => string;
  /** "5:20 PM" */
  formatTime: (instant: Instant) => string;
  /** "9:00 AM" for the wall-clock time "09:00". */
  formatClockTime: (clockTime: string) => string;
  /** "Wed 13 Jan". With `now`: "Today", "Tomorrow" or "Yesterday" where one applies. */
  formatDay: (instant: Instant, now?: Instant) => string;
  /** "Sunday 10 January" */
  formatLongDay: (instant: Instant) => string;
  /** "10 January 2027" */
  formatDate: (instant: Instant) => string;
  /** "Wed 13 Jan, 8:00 PM". With `now`: "Today, 8:00 PM". */
  formatDateTime: (instant: Instant, now?: Instant) => string;
  /** As `formatDateTime`, for the middle of a sentence: "tomorrow, 8:00 PM". */
  formatInlineDateTime: (instant: Instant, now: Instant) => string;
  /** "Sunday" or "Sun" for weekday 0. */
  formatWeekday: (weekday: number, width?: 'long' | 'short') => string;
  /** "8 minutes", "21 hours" or "3 days" */
  formatDuration: (durationMs: number) => string;
  /** "12 minutes ago" */
  formatTimeAgo: (instant: Instant, now: number) => string;
  /** "14 years" */
  formatYears: (yearCount: number) => string;
  /** "Dr. Mona Hassan" */
  formatDoctorName: (doctor: DoctorNames) => string;
  /** "Arabic, English" */
  formatList: (items: string[]) => string;
  /** "Cardiology · 14 years". Arabic takes a comma, because a middle dot reads as its zero. */
  formatDetails: (details: string[]) => string;
  /** Returns the locale's text, or the other one when that is empty. */
  selectLocalized: (arabicText: string, englishText: string) => string;
}

const dayPatterns: Record<Locale, string> = {
  ar: 'dddd D MMMM',
  en: 'ddd D MMM',
};

export function createFormatters(locale: Locale, t: TFunction): Formatters {
  const formatPattern = (instant: Instant, pattern: string): string =>
    localizeDigits(formatCairoTime(instant, pattern, locale), locale);

  // The `A` token of dayjs's Arabic locale marks the hour after noon as morning.
  const formatTime = (instant: Instant): string =>
    t(getCairoHour(instant) < 12 ? 'time.am' : 'time.pm', {
      time: formatPattern(instant, 'h:mm'),
    });

  const findRelativeDay = (
    instant: Instant,
    now?: Instant,
  ): string | undefined => {
    switch (now === undefined ? null : getDayDifference(instant, now)) {
      case -1:
        return t('time.yesterday');
      case 0:
        return t('time.today');
      case 1:
        return t('time.tomorrow');
      default:
        return undefined;
    }
  };

  const formatDay = (instant: Instant, now?: Instant): string =>
    findRelativeDay(instant, now) ??
    formatPattern(instant, dayPatterns[locale]);

  const formatDuration = (durationMs: number): string => {
    const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
    const roundedMs = minuteCount * MINUTE_MS;
    if (roundedMs < HOUR_MS) {
      return t('time.minutes', { count: minuteCount });
    }
    if (roundedMs < 2 * DAY_MS) {
      return t('time.hours', { count: Math.floor(roundedMs / HOUR_MS) });
    }
    return t('time.days', { count: Math.floor(roundedMs / DAY_MS) });
  };

  const selectLocalized = (arabicText: string, englishText: string): string =>
    locale === 'ar' ? arabicText || englishText : englishText || arabicText;

  return {
    formatNumber: value => formatNumber(value, locale),
    formatDigits: text => localizeDigits(text, locale),
    formatMoney: amount => t('money', { amount }),
    formatTime,
    formatClockTime: clockTime =>
      formatTime(`2000-01-01T${clockTime}:00+02:00`),
    formatDay,
    formatLongDay: instant => formatPattern(instant, 'dddd D MMMM'),
    formatDate: instant => formatPattern(instant, 'D MMMM YYYY'),
    formatDateTime: (instant, now) =>
      t('time.dayAndTime', {
        day: formatDay(instant, now),
        time: formatTime(instant),
      }),
    formatInlineDateTime: (instant, now) => {
      const relativeDay = findRelativeDay(instant, now)?.toLowerCase();
      const time = formatTime(instant);
      return relativeDay
        ? t('time.inlineRelativeDayAndTime', { day: relativeDay, time })
        : t('time.inlineDayAndTime', { day: formatDay(instant), time });
    },
    formatWeekday: (weekday, width = 'long') =>
      // Arabic does not abbreviate weekdays.
      getWeekdayName(
        weekday,
        width === 'short' && locale === 'en' ? 'ddd' : 'dddd',
        locale,
      ),
    formatDuration,
    formatTimeAgo: (instant, now) => {
      const elapsedMs = now - toEpochMs(instant);
      return elapsedMs < MINUTE_MS
        ? t('time.justNow')
        : t('time.ago', { duration: formatDuration(elapsedMs) });
    },
    formatYears: count => t('time.years', { count }),
    formatDoctorName: doctor => {
      const name = selectLocalized(doctor.full_name_ar, doctor.full_name_en);
      return name ? t('doctorName', { name }) : t('deletedUser');
    },
    formatList: items => items.join(t('listSeparator')),
    formatDetails: details =>
      details.filter(Boolean).join(t('detailSeparator')),
    selectLocalized,
  };
}
