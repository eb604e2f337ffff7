import { HOUR_MS, MINUTE_MS } from '../utils/time';
import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

const english = createFormatters('en', createI18n('en').t);
const arabic = createFormatters('ar', createI18n('ar').t);
const now = Date.parse('2027-01-10T14:00:00+02:00');

test('formats a time with Arabic digits and day period', () => {
  expect(arabic.formatTime('2027-01-10T17:20:00+02:00')).toBe('٥:٢٠\u00A0م');
});

test.each([
  ['00:30', '١٢:٣٠\u00A0ص'],
  ['11:59', '١١:٥٩\u00A0ص'],
  ['12:00', '١٢:٠٠\u00A0م'],
  ['12:30', '١٢:٣٠\u00A0م'],
])('gives %s the right Arabic day period', (clockTime, expected) => {
  expect(arabic.formatClockTime(clockTime)).toBe(expected);
});

test('formats the end of the day as midnight', () => {
  expect(english.formatClockTime('24:00')).toBe('12:00\u00A0AM');
});

test.each([
  ['2027-01-09T23:59:00+02:00', 'Yesterday'],
  ['2027-01-10T23:59:00+02:00', 'Today'],
  ['2027-01-11T00:00:00+02:00', 'Tomorrow'],
  ['2027-01-13T20:00:00+02:00', 'Wed 13 Jan'],
])('names the day of %s as %s', (instant, expected) => {
  expect(english.formatDay(instant, now)).toBe(expected);
});

test('writes a relative day in lower case inside a sentence', () => {
  expect(english.formatInlineDateTime('2027-01-11T14:10:00+02:00', now)).toBe(
    'tomorrow, 2:10\u00A0PM',
  );
});

test('puts the time before a relative day inside an Arabic sentence', () => {
  expect(arabic.formatInlineDateTime('2027-01-11T14:10:00+02:00', now)).toBe(
    'الساعة ٢:١٠\u00A0م غدًا',
  );
});

test.each([
  [1000, '1 minute'],
  [8 * MINUTE_MS, '8 minutes'],
  [HOUR_MS - 1000, '1 hour'],
  [21.9 * HOUR_MS, '21 hours'],
  [80 * HOUR_MS, '3 days'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected);
});

test('groups the thousands of an amount in each language', () => {
  expect([english.formatMoney(1500), arabic.formatMoney(1500)]).toEqual([
    'EGP 1,500',
    '١٬٥٠٠ ج.م',
  ]);
});

test('names a doctor whose account is deleted', () => {
  expect(english.formatDoctorName({ full_name_ar: '', full_name_en: '' })).toBe(
    'Deleted account',
  );
});
