import { SYNTHETIC_CLIPS } from './audioClips.generated';

/** Returns the asset module of the synthetic clip for `spokenText`, a spoken form in Hangul. */
export function getSyntheticClip(spokenText: string): number | undefined {
  return SYNTHETIC_CLIPS.get(spokenText);
}
