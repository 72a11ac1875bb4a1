import { readBoundary } from '../boundary';
import { applyLateralization } from './applyLateralization';

describe('applyLateralization', () => {
  it('changes the ㄴ before ㄹ', () => {
    expect(applyLateralization(readBoundary('연락', 1))).toEqual({
      cause: 'nBeforeLiquid',
      letters: { final: 'ㄹ' },
    });
  });

  it('changes the ㄴ after ㄹ', () => {
    expect(applyLateralization(readBoundary('설날', 1))).toEqual({
      cause: 'nAfterLiquid',
      letters: { initial: 'ㄹ' },
    });
  });

  it.each(['안내', '빨리', '심리'])('does not apply to %s', (form) => {
    expect(applyLateralization(readBoundary(form, 1))).toBeNull();
  });
});
