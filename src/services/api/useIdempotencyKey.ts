import { bytesToHex } from '@noble/ciphers/utils.js';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

const KEY_BYTE_COUNT = 16;

/** Returns one random key for the life of the component, so a retry after a timeout reuses it. */
export function useIdempotencyKey(): string {
  const { random } = useServices();
  const [key] = useState(() =>
    bytesToHex(random.getRandomBytes(KEY_BYTE_COUNT)),
  );
  return key;
}
