import { readBoundary } from '../boundary';
import { applyHDeletion } from './applyHDeletion';

describe('applyHDeletion', () => {
  it.each([
    ['좋아', { final: '' }],
    ['많이', { final: 'ㄴ' }],
    ['않는', { final: 'ㄴ' }],
    ['뚫리다', { final: 'ㄹ' }],
  ])('deletes the ㅎ of %s', (form, letters) => {
    expect(applyHDeletion(readBoundary(form, 1))).toEqual({ cause: 'hBeforeSonorant', letters });
  });

  it('deletes ㅎ before ㅅ and tenses the ㅅ', () => {
    expect(applyHDeletion(readBoundary('좋소', 1))).toEqual({
      cause: 'hBeforeS',
      letters: { final: '', initial: 'ㅆ' },
    });
  });

  it.each(['좋다', '놓는'])('keeps the ㅎ of %s for another rule', (form) => {
    expect(applyHDeletion(readBoundary(form, 1))).toBeNull();
  });
});
