import { decryptText, encryptText, generateEncryptionKey } from './cipher';

const key = generateEncryptionKey();

test.each(['', 'ارتفاع ضغط الدم 🩺', '100% %41', 'x'.repeat(100_000)])(
  'decrypts text %# to what was encrypted',
  text => {
    expect(decryptText(key, encryptText(key, text))).toBe(text);
  },
);

test('encrypts the same text differently each time', () => {
  expect(encryptText(key, 'text')).not.toBe(encryptText(key, 'text'));
});

test('refuses another key', () => {
  expect(() =>
    decryptText(generateEncryptionKey(), encryptText(key, 'text')),
  ).toThrow();
});
