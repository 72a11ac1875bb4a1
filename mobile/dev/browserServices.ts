import { Asset } from 'expo-asset';

import type { ClipPlayer } from '@/services/clipPlayer';
import type { Files } from '@/services/files';
import type { Reminders } from '@/services/reminders';

export const browserFiles: Files = {
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file && { name: file.name, sizeBytes: file.size, readText: () => file.text() });
      };
      input.click();
    }),
};

/** A page cannot schedule a notification, so the schedule is written to the console. */
export const browserReminders: Reminders = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  replaceReminders: async (reminders) => console.info('Scheduled reminders:', reminders),
};

/** A later clip aborts a pending one, and a page may not play sound before its first press. */
const EXPECTED_PLAYBACK_ERRORS = ['AbortError', 'NotAllowedError'];

/** The web player of expo-audio leaves the rejection of an interrupted `play()` unhandled. */
export function createBrowserClipPlayer(): ClipPlayer {
  const audio = new Audio();
  return {
    stopClip: () => audio.pause(),
    async playClip(assetId) {
      audio.src = Asset.fromModule(assetId).uri;
      await audio.play().catch((error: DOMException) => {
        if (!EXPECTED_PLAYBACK_ERRORS.includes(error.name)) {
          throw error;
        }
      });
    },
  };
}
