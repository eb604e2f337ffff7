import { useState } from 'react';
import { createRandomId } from '../../utils/randomId';

/** Returns one random key for the life of the component, so a retry after a timeout reuses it. */
export function useIdempotencyKey(): string {
  const [key] = useState(createRandomId);
  return key;
}
