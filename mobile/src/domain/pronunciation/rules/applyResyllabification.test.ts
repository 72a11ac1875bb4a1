import { readBoundary } from '../boundary';
import { applyResyllabification } from './applyResyllabification';

describe('applyResyllabification', () => {
  it.each([
    ['음악', { final: '', initial: 'ㅁ' }],
    ['깎아', { final: '', initial: 'ㄲ' }],
  ])('moves the final of %s to the next block', (form, letters) => {
    expect(applyResyllabification(readBoundary(form, 1))).toEqual({
      cause: 'finalBeforeVowel',
      letters,
    });
  });

  it.each([
    ['넓이', { final: 'ㄹ', initial: 'ㅂ' }],
    ['없이', { final: 'ㅂ', initial: 'ㅆ' }],
  ])('moves only the second consonant of the cluster in %s', (form, letters) => {
    expect(applyResyllabification(readBoundary(form, 1))).toEqual({
      cause: 'clusterBeforeVowel',
      letters,
    });
  });

  it.each(['영어', '좋아', '많이'])('leaves the final ㅇ or ㅎ of %s', (form) => {
    expect(applyResyllabification(readBoundary(form, 1))).toBeNull();
  });

  it.each(['아이', '한국', '밥'])('needs both a final and a following vowel, unlike %s', (form) => {
    expect(applyResyllabification(readBoundary(form, 1))).toBeNull();
  });
});
