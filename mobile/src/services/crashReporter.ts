export interface CrashReporter {
  /** Reports a handled error. It never throws. */
  reportError(error: unknown): void;
}
