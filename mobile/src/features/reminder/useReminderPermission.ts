import { useCallback, useState } from 'react';

import { useServices } from '@/stores/AppContext';

import { useForegroundEffect } from '../shell/useForegroundEffect';

interface ReminderPermission {
  /** Revoked or never requested, with no refusal since this hook mounted. */
  isMissing: boolean;
  /** The last request was refused, so another one may show no prompt. */
  wasRefused: boolean;
  /** Prompts if the phone allows it. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
}

/** Rechecks on each return to the app, because the phone's settings can change the permission. */
export function useReminderPermission(): ReminderPermission {
  const { reminders, crashReporter } = useServices();
  const [status, setStatus] = useState<'unknown' | 'granted' | 'missing' | 'refused'>('unknown');

  const checkPermission = useCallback(() => {
    reminders.hasPermission().then((isGranted) => {
      if (isGranted) {
        setStatus('granted');
      } else {
        setStatus((previousStatus) => (previousStatus === 'refused' ? 'refused' : 'missing'));
      }
    }, crashReporter.reportError);
  }, [reminders, crashReporter]);
  useForegroundEffect(checkPermission);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await reminders.requestPermission().catch((error: unknown) => {
      crashReporter.reportError(error);
      return false;
    });
    setStatus(isGranted ? 'granted' : 'refused');
    return isGranted;
  }

  return { isMissing: status === 'missing', wasRefused: status === 'refused', requestPermission };
}
