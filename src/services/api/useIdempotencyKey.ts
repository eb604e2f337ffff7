import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';
import { useState } from 'react';

const KEY_BYTE_COUNT = 16;

/** Returns one random key for the life of the component, so a retry after a timeout reuses it. */
export function useIdempotencyKey(): string {
  const [key] = useState(() => bytesToHex(randomBytes(KEY_BYTE_COUNT)));
  return key;
}
