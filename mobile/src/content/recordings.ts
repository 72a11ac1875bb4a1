/**
 * Human recordings, keyed by a word's `audioKey` or else by the spoken form in Hangul. An entry:
 * `['궁물', require('../../assets/audio/recordings/gungmul.m4a')],`
 */
const RECORDINGS: ReadonlyMap<string, number> = new Map<string, number>([]);

/** Returns the asset module of the human recording for `audioKey`. */
export function getRecording(audioKey: string): number | undefined {
  return RECORDINGS.get(audioKey);
}
