import * as v from 'valibot';

import { convertToDraft, credentialsSchema } from './credentialsSchema';

const { fee_egp, syndicate_no } = credentialsSchema.entries;

test.each([
  ['٣٥٠', 350],
  ['۳۵۰', 350],
  ['١٬٥٠٠', 1500],
])('the fee %s is %i', (text, expected) => {
  expect(v.parse(fee_egp, text)).toBe(expected);
});

test('a syndicate number loses its spaces and Arabic digits', () => {
  expect(v.parse(syndicate_no, ' ١٨٤ ٢٠٣ ')).toBe('184203');
});

test.each([
  ['', 'required'],
  ['18A203', 'invalid'],
  ['123456789', 'too_large'],
])('the syndicate number "%s" is refused as %s', (text, expectedCode) => {
  expect(v.safeParse(syndicate_no, text).issues?.[0].message).toBe(
    expectedCode,
  );
});

test('a draft holds only the valid fields', () => {
  expect(
    convertToDraft({ full_name_en: ' Mona ', full_name_ar: '', fee_egp: '0' }),
  ).toEqual({ full_name_en: 'Mona' });
});
