import { readBoundary } from '../boundary';
import { applyNInsertion } from './applyNInsertion';

describe('applyNInsertion', () => {
  it.each([
    ['꽃잎', { initial: 'ㄴ' }],
    ['담요', { initial: 'ㄴ' }],
  ])('inserts ㄴ in %s', (form, letters) => {
    expect(applyNInsertion(readBoundary(form, 1))).toEqual({ cause: 'compoundBeforeI', letters });
  });

  it.each(['우유', '잠옷', '산길'])('needs a final before ㅣ or a y-vowel, unlike %s', (form) => {
    expect(applyNInsertion(readBoundary(form, 1))).toBeNull();
  });
});
