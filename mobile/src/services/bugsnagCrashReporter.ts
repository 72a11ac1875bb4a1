import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from './crashReporter';

/** Reporting is off without an `apiKey`. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return { reportError: () => undefined };
  }
  Bugsnag.start({ apiKey, autoTrackSessions: false, enabledBreadcrumbTypes: [] });
  return { reportError: (error) => Bugsnag.notify(error as Error) };
}
