import { INITIALS, VOWELS } from '../hangul/syllable';
import { getLetterStrokes } from './getLetterStrokes';

const allStrokes = [...INITIALS, ...VOWELS].flatMap(getLetterStrokes);

describe('getLetterStrokes', () => {
  it.each([
    ['ㄱㄴㅇㅡㅣ', 1],
    ['ㄷㅅㅈㅋㄲㅏㅓㅗㅜㅢ', 2],
    ['ㄹㅁㅊㅌㅎㅑㅕㅛㅠㅐㅔㅚㅟ', 3],
    ['ㅂㅍㄸㅆㅉㅒㅖㅘㅝ', 4],
    ['ㅙㅞ', 5],
    ['ㅃ', 8],
  ])('writes each of %s in %i strokes', (letters, strokeCount) => {
    for (const letter of letters) expect(getLetterStrokes(letter)).toHaveLength(strokeCount);
  });

  it('leaves a margin of 0.1 inside the unit square', () => {
    const coordinates = allStrokes.flat().flatMap(({ x, y }) => [x, y]);
    expect(coordinates.filter((value) => !(value >= 0.1 && value <= 0.9))).toEqual([]);
  });

  it('never ends a stroke above its start', () => {
    expect(allStrokes.filter((stroke) => stroke.at(-1)!.y < stroke[0]!.y)).toEqual([]);
  });

  it('draws horizontal strokes from left to right', () => {
    const bars = allStrokes.filter((stroke) => stroke.every(({ y }) => y === stroke[0]!.y));
    expect(bars.filter((stroke) => stroke.at(-1)!.x <= stroke[0]!.x)).toEqual([]);
  });

  it('draws ㅇ counterclockwise from the top', () => {
    const circle = getLetterStrokes('ㅇ')[0]!;
    expect(circle[0]!.y).toBe(Math.min(...circle.map(({ y }) => y)));
    expect(circle[1]!.x).toBeLessThan(circle[0]!.x);
  });

  it.each(['ㅝ', 'ㅞ'])('puts the branch of %s below its bar', (letter) => {
    const [bar, , branch] = getLetterStrokes(letter);
    expect(branch![0]!.y).toBeGreaterThan(bar![0]!.y);
  });

  it('rejects a syllable block', () => {
    expect(() => getLetterStrokes('가')).toThrow(RangeError);
  });
});
