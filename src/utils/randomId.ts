import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';

const ID_BYTE_COUNT = 16;

/** Returns 128 random bits in hexadecimal. */
export function createRandomId(): string {
  return bytesToHex(randomBytes(ID_BYTE_COUNT));
}
