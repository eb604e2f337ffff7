import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';

import { decodeBase64, encodeBase64 } from '../../utils/base64';

const KEY_BYTE_COUNT = 32;
const createCipher = managedNonce(xchacha20poly1305);

/** Returns a random key in hexadecimal. */
export function generateEncryptionKey(): string {
  return bytesToHex(randomBytes(KEY_BYTE_COUNT));
}

/** Encrypts `plaintext` under a random nonce, and returns nonce and ciphertext in base64. */
export function encryptText(key: string, plaintext: string): string {
  return encodeBase64(
    createCipher(hexToBytes(key)).encrypt(utf8ToBytes(plaintext)),
  );
}

/** Throws if `ciphertext` was altered or was encrypted with another key. */
export function decryptText(key: string, ciphertext: string): string {
  return decodeUtf8(
    createCipher(hexToBytes(key)).decrypt(decodeBase64(ciphertext)),
  );
}

/** Decodes without `TextDecoder`, which React Native does not guarantee. */
function decodeUtf8(bytes: Uint8Array): string {
  return decodeURIComponent(bytesToHex(bytes).replace(/../g, '%$&'));
}
