import { formatCairoTime, getCairoDate, getDayDifference } from './time';

test.each(['2027-04-29T10:00:00+02:00', '2027-04-30T10:00:00+03:00'])(
  'shows %s at the wall-clock time that it carries',
  instant => {
    expect(formatCairoTime(instant, 'HH:mm', 'en')).toBe('10:00');
  },
);

test.each(['2027-04-29T08:00:00Z', '2027-04-30T07:00:00Z'])(
  'converts the device instant %s to Cairo time',
  instant => {
    expect(formatCairoTime(Date.parse(instant), 'HH:mm', 'en')).toBe('10:00');
  },
);

test('takes the date from Cairo, not from UTC', () => {
  expect(getCairoDate(Date.parse('2027-01-10T22:30:00Z'))).toBe('2027-01-11');
});

test('counts one day across the start of daylight saving time', () => {
  expect(
    getDayDifference(
      '2027-04-30T10:00:00+03:00',
      Date.parse('2027-04-29T23:30:00+02:00'),
    ),
  ).toBe(1);
});
