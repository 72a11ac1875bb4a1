import { listCompletions } from './listCompletions';

describe('listCompletions', () => {
  it('extends the last vowel to its compounds', () => {
    expect(listCompletions('사고')).toEqual(['사과', '사괘', '사괴']);
  });

  it('moves the last final to a new block or extends it to a cluster', () => {
    expect(listCompletions('삭')).toEqual(['사ㄱ', '삯']);
  });

  it('moves only the second consonant of a cluster', () => {
    expect(listCompletions('닭')).toEqual(['달ㄱ']);
  });

  it.each(['', '가', '학ㄱ'])('has none for "%s"', (text) => {
    expect(listCompletions(text)).toEqual([]);
  });
});
