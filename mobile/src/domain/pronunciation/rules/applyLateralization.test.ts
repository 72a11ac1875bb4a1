import { readBoundary } from '../boundary';
import { applyLateralization } from './applyLateralization';

describe('applyLateralization', () => {
  it.each([['연락', { final: 'ㄹ' }]])('changes the ㄴ before ㄹ in %s', (form, letters) => {
    expect(applyLateralization(readBoundary(form, 1))).toEqual({ cause: 'nBeforeLiquid', letters });
  });

  it.each([['설날', { initial: 'ㄹ' }]])('changes the ㄴ after ㄹ in %s', (form, letters) => {
    expect(applyLateralization(readBoundary(form, 1))).toEqual({ cause: 'nAfterLiquid', letters });
  });

  it.each(['안내', '빨리', '심리'])('does not apply to %s', (form) => {
    expect(applyLateralization(readBoundary(form, 1))).toBeNull();
  });
});
