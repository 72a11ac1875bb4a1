import { getSpokenTexts } from '@/domain/course/getSpokenTexts';

import { getSyntheticClip } from './audioClips';
import { SYNTHETIC_CLIPS } from './audioClips.generated';
import { getLessons } from './lessons';
import { getLetters } from './letters';

const spokenTexts = getSpokenTexts(getLessons(), getLetters());

describe('synthetic clips', () => {
  it('has a clip for every course item, letter and example word', () => {
    expect(spokenTexts.filter((text) => getSyntheticClip(text) === undefined)).toEqual([]);
  });

  it('has no clip that the course does not use', () => {
    expect([...SYNTHETIC_CLIPS.keys()]).toEqual(spokenTexts);
  });

  it('has no clip for a lone consonant', () => {
    expect(getSyntheticClip('ㄱ')).toBeUndefined();
  });
});
