import { findWeekdayRange } from './paymentState';

test.each([
  [[0, 1, 2, 3, 4], { first: 0, last: 4 }],
  [[0, 1, 2, 3, 6], { first: 6, last: 3 }],
  [[0, 2, 3, 4], null],
  [[0, 1, 2, 3, 4, 5, 6], null],
])('the range of weekdays %j is %j', (weekdays, expected) => {
  expect(findWeekdayRange(weekdays)).toEqual(expected);
});
