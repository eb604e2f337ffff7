export interface CrashReportService {
  /** The user id is the only personal data that a report carries. */
  setUserId(userId: string | null): void;
  /** Reports the type and stack frames of `error`, without its message or properties. */
  reportError(error: unknown): void;
}
