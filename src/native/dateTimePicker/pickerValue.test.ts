import { formatPickerValue, parsePickerValue } from './pickerValue';

test.each([
  ['date', '1990-02-28'],
  ['date', '2027-04-30'],
  ['time', '00:30'],
  ['time', '23:45'],
] as const)('preserves the %s %s', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});
