import { readBoundary } from '../boundary';
import { applyNInsertion } from './applyNInsertion';

describe('applyNInsertion', () => {
  it.each(['꽃잎', '담요'])('inserts ㄴ in %s', (form) => {
    expect(applyNInsertion(readBoundary(form, 1))).toEqual({
      cause: 'compoundBeforeI',
      letters: { initial: 'ㄴ' },
    });
  });

  it.each(['우유', '잠옷', '산길'])('needs a final before ㅣ or a y-vowel, unlike %s', (form) => {
    expect(applyNInsertion(readBoundary(form, 1))).toBeNull();
  });
});
