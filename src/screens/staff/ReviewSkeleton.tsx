import type { ReactElement } from 'react';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radius, sizes } from '../../styles/tokens';

/** A notice, an image and a card of details. */
export function ReviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={sizes.touchTarget} borderRadius={radius.card} />
      <Skeleton height={272} borderRadius={radius.card} />
      <Skeleton height={200} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}
