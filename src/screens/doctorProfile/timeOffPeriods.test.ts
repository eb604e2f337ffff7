import { addPeriod } from './timeOffPeriods';

function createPeriod(startDay: number, endDay: number) {
  return { start_date: `2027-03-${startDay}`, end_date: `2027-03-${endDay}` };
}

test('a separate period is added beside the others', () => {
  expect(addPeriod([createPeriod(10, 11)], createPeriod(14, 15))).toEqual([
    createPeriod(10, 11),
    createPeriod(14, 15),
  ]);
});

test('a period that is added twice is listed once', () => {
  expect(addPeriod([createPeriod(10, 11)], createPeriod(10, 11))).toEqual([
    createPeriod(10, 11),
  ]);
});

test('a period joins the periods that it overlaps', () => {
  const periods = [createPeriod(10, 12), createPeriod(15, 18)];

  expect(addPeriod(periods, createPeriod(12, 16))).toEqual([
    createPeriod(10, 18),
  ]);
});
