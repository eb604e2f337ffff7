import * as v from 'valibot';

import { timeOffSchema } from './timeOffSchema';

test('a period without end_date lasts one day', () => {
  expect(
    v.parse(timeOffSchema, { start_date: '2027-03-10', end_date: '' }),
  ).toEqual({ start_date: '2027-03-10', end_date: '2027-03-10' });
});

test('an end_date before start_date is refused', () => {
  const { issues } = v.safeParse(timeOffSchema, {
    start_date: '2027-03-10',
    end_date: '2027-03-09',
  });

  expect(issues?.[0].message).toBe('end_before_start');
});
