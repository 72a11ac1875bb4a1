import { getSoundKey } from './getSoundKey';

describe('getSoundKey', () => {
  it.each([
    '개 게',
    '얘 예',
    '왜 외 웨',
    '자 쟈',
    '계 게 걔',
    '희 히',
    '낫 낮 낯 낟',
    '박 밖',
    '입 잎',
    '문어 무너',
  ])('is equal for %s', (texts) => {
    expect(new Set(texts.split(' ').map(getSoundKey)).size).toBe(1);
  });

  it.each(['가 카 까', '예 에', '의 이', '사 샤', '반 밤 방', '뭉어 무어 문어', '옷이 오디'])(
    'differs for %s',
    (texts) => {
      const keys = texts.split(' ').map(getSoundKey);
      expect([...new Set(keys)]).toEqual(keys);
    },
  );
});
