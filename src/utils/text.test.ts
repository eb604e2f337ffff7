import { countCharacters, getInitials, getTextDirection } from './text';

test('counts an emoji as one character', () => {
  expect(countCharacters('😀'.repeat(2000))).toBe(2000);
});

test.each([
  ['خذ Panadol 500 mg مرتين يوميا.', 'rtl'],
  ['500 مجم', 'rtl'],
  ['Panadol مرتين', 'ltr'],
])('takes the direction of %j from its first letter', (text, expected) => {
  expect(getTextDirection(text, 'ltr')).toBe(expected);
});

test('gives text without letters the fallback direction', () => {
  expect(getTextDirection('120/80 👍', 'rtl')).toBe('rtl');
});

test.each([
  ['mona  hassan ali', 'MH'],
  ['منى حسن', 'م'],
  ['', ''],
])('abbreviates %j as %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('lays out an Arabic text that opens with a Latin word right to left', () => {
  expect(getTextDirection('MRCS زميل الكلية الملكية.', 'ltr')).toBe('rtl');
});
