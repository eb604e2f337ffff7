export interface BackgroundFetchService {
  /**
   * Runs `task` when the system wakes the backgrounded app, at most every 15
   * minutes. It replaces any earlier task. A rejection is ignored, since the
   * next run retries.
   */
  startBackgroundFetch(task: () => Promise<void>): Promise<void>;
  stopBackgroundFetch(): Promise<void>;
}
