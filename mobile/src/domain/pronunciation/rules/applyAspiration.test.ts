import { readBoundary } from '../boundary';
import { applyAspiration } from './applyAspiration';

describe('applyAspiration', () => {
  it.each([
    ['좋다', { final: '', initial: 'ㅌ' }],
    ['많고', { final: 'ㄴ', initial: 'ㅋ' }],
    ['싫지', { final: 'ㄹ', initial: 'ㅊ' }],
  ])('merges the final ㅎ of %s with the next consonant', (form, letters) => {
    expect(applyAspiration(readBoundary(form, 1))).toEqual({ cause: 'hBeforePlain', letters });
  });

  it.each([
    ['입학', { final: '', initial: 'ㅍ' }],
    ['밝히다', { final: 'ㄹ', initial: 'ㅋ' }],
    ['맞히다', { final: '', initial: 'ㅊ' }],
  ])('merges the final of %s with the next ㅎ', (form, letters) => {
    expect(applyAspiration(readBoundary(form, 1))).toEqual({ cause: 'plainBeforeH', letters });
  });

  it.each(['낮하고', '닭하고', '못하다'])('waits for the final of %s to be reduced', (form) => {
    expect(applyAspiration(readBoundary(form, 1))).toBeNull();
  });

  it.each(['전화', '결혼'])('leaves ㅎ after the sonorant in %s', (form) => {
    expect(applyAspiration(readBoundary(form, 1))).toBeNull();
  });
});
