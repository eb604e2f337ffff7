import { useState } from 'react';
import type { Schemas } from '../../services/api/types';

type Destination = Schemas['RefundDestination'];

export function isSameDestination(
  first: Destination,
  second: Destination,
): boolean {
  return first.method === second.method && first.address === second.address;
}

/**
 * Every distinct value that `current` has had, oldest first. The patient can replace the
 * destination while staff are in the bank's app, so the money may have gone to any of them.
 */
export function useShownDestinations(
  current: Destination | undefined,
): Destination[] {
  const [destinations, setDestinations] = useState<Destination[]>([]);
  if (
    current &&
    !destinations.some(shown => isSameDestination(shown, current))
  ) {
    setDestinations([...destinations, current]);
  }
  return destinations;
}
