import { readBoundary } from '../boundary';
import { applyCodaNeutralization } from './applyCodaNeutralization';

describe('applyCodaNeutralization', () => {
  it.each([
    ['밖', { final: 'ㄱ' }],
    ['옷', { final: 'ㄷ' }],
    ['꽃', { final: 'ㄷ' }],
    ['있다', { final: 'ㄷ' }],
    ['앞', { final: 'ㅂ' }],
  ])('reduces the final of %s to a stop', (form, letters) => {
    expect(applyCodaNeutralization(readBoundary(form, 1))).toEqual({
      cause: 'obstruentInCoda',
      letters,
    });
  });

  it.each(['국', '산', '물', '닭'])('leaves the final of %s', (form) => {
    expect(applyCodaNeutralization(readBoundary(form, 1))).toBeNull();
  });
});
