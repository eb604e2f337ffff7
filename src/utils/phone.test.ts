import { normalizePhone } from './phone';

test.each([
  '01012345678',
  '+20 10 1234 5678',
  '00201012345678',
  '٠١٠١٢٣٤٥٦٧٨',
  '010\u200E12345678',
])('normalizes %j', input => {
  expect(normalizePhone(input)).toBe('+201012345678');
});

test('accepts a foreign number', () => {
  expect(normalizePhone('+966 50 123 4567')).toBe('+966501234567');
});

test.each(['01312345678', '0101234', 'call 01012345678', ''])(
  'refuses %j',
  input => {
    expect(normalizePhone(input)).toBeNull();
  },
);
