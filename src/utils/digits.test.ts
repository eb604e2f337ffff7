import { parseInteger } from './digits';

test.each([
  ['350', 350],
  ['٣٥٠', 350],
  ['۳۵۰', 350],
  ['١٬٥٠٠', 1500],
  ['1,500', 1500],
  [' \u200F350 ', 350],
])('parses %j as %d', (input, expected) => {
  expect(parseInteger(input)).toBe(expected);
});

test.each(['', '3,5', '3.5', '٣٫٥', '-3', '1e3', '350 EGP'])(
  'refuses %j',
  input => {
    expect(parseInteger(input)).toBeNaN();
  },
);
