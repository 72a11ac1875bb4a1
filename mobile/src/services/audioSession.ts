import { setAudioModeAsync } from 'expo-audio';

let configuration: Promise<void> | undefined;

/**
 * Makes sound audible under the silent switch and mixes it with other apps' audio. The session
 * stays active, so ducking or interrupting would never end on iOS. It never rejects: sound still
 * plays in the default mode, and the next call retries.
 */
export function configureAudioSession(): Promise<void> {
  configuration ??= setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  }).catch(() => {
    configuration = undefined;
  });
  return configuration;
}
