import type { QueryClient } from '@tanstack/react-query';

import { invalidateRoots } from './queryKeys';
import type { Schemas } from './types';

export const BATCH_DELAY_MS = 3_000;

/** Refetches the queries of the resources that the server reports as changed. */
export class ChangeRefetcher {
  private readonly pendingResources = new Set<Schemas['Resource']>();
  private batchingRequestCount = 0;
  private batchTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly queryClient: QueryClient) {}

  handleChange(resources: Schemas['Resource'][]): void {
    resources.forEach(resource => this.pendingResources.add(resource));
    if (this.batchingRequestCount === 0) {
      this.refetchPending();
    } else {
      this.batchTimer ??= setTimeout(
        () => this.refetchPending(),
        BATCH_DELAY_MS,
      );
    }
  }

  /** Collects changes for `BATCH_DELAY_MS` before each refetch, until the returned function is called. */
  startBatching(): () => void {
    this.batchingRequestCount += 1;
    return () => {
      this.batchingRequestCount -= 1;
      this.refetchPending();
    };
  }

  private refetchPending(): void {
    clearTimeout(this.batchTimer);
    this.batchTimer = undefined;
    const resources = [...this.pendingResources];
    this.pendingResources.clear();
    void invalidateRoots(this.queryClient, resources);
  }
}
