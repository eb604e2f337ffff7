import { isolatePhoneNumbers } from './phoneNumbers';

test.each(['+20 10 1234 5678', '010-1234-5678', '٠١٠ ١٢٣٤ ٥٦٧٨'])(
  'keeps %s left to right',
  phoneNumber => {
    expect(isolatePhoneNumbers(`رقمي ${phoneNumber} شكرًا`)).toBe(
      `رقمي \u2066${phoneNumber}\u2069 شكرًا`,
    );
  },
);

test('leaves a series of readings in its reading order', () => {
  const body = 'السكر 105 120 135 140';

  expect(isolatePhoneNumbers(body)).toBe(body);
});
