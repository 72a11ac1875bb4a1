import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './crashReporter';
import { scrubCrashEvent } from './scrubCrashEvent';

/** A fatal error reaches React Native's own handler only after delivery ends. */
const DELIVERY_TIMEOUT_MS = 2000;

/** Bugsnag picks the stack trace format by the notifier. */
const NOTIFIER = {
  name: 'Bugsnag Expo',
  version: '57.0.0',
  url: 'https://github.com/bugsnag/bugsnag-expo',
};

/** Follows @bugsnag/core, where the key's prefix selects the host. */
function getEndpoint(apiKey: string): string {
  return apiKey.startsWith('00000')
    ? 'https://notify.bugsnag.smartbear.com'
    : 'https://notify.bugsnag.com';
}

/** Makes one attempt and never rejects. */
async function deliverEvent(apiKey: string, event: Event): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DELIVERY_TIMEOUT_MS);
  try {
    await fetch(getEndpoint(apiKey), {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Bugsnag-Api-Key': apiKey,
        'Bugsnag-Payload-Version': '4',
        'Bugsnag-Sent-At': new Date().toISOString(),
      },
      body: JSON.stringify({ apiKey, notifier: NOTIFIER, events: [scrubCrashEvent(event)] }),
      signal: controller.signal,
    });
  } catch {
    // The report is dropped. If `onError` rejected, the library would send the unscrubbed event.
  } finally {
    clearTimeout(timer);
  }
}

function ignoreErrors(operation: () => void): void {
  try {
    operation();
  } catch {
    // A failure of crash reporting must not become a crash, and has nowhere to be reported.
  }
}

/** Reporting is off without an `apiKey`. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return { reportError: () => undefined };
  }
  // `start` throws when the keychain is unreadable.
  ignoreErrors(() =>
    Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
      // The library's delivery queues fatal and undelivered reports on disk, and no option
      // disables that. Returning false skips it.
      onError: (event) => deliverEvent(apiKey, event).then(() => false),
    }),
  );
  return { reportError: (error) => ignoreErrors(() => Bugsnag.notify(error as Error)) };
}
