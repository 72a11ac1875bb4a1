import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';

import { syllableArbitrary } from '../../../test/arbitraries';
import { buildWord } from '../../../test/words';
import { romanizeWord } from '../hangul/romanizeWord';
import { createSearchIndex } from './createSearchIndex';
import { searchWords } from './searchWords';

function buildNoun(spelling: string, spokenForm: string, ...meaningsEn: string[]) {
  const romanization = romanizeWord({ spelling, spokenForm, pos: 'noun' });
  return buildWord(spelling, { spokenForm, romanization, meaningsEn });
}

const LEVELS = [
  [
    buildNoun('중학교', '중학꾜', 'middle school'),
    buildNoun('학교생활', '학꾜생활', 'school life'),
    buildNoun('사과', '사과', 'apple'),
    buildNoun('먹다', '먹따', 'to eat'),
    buildNoun('고기', '고기', 'meat'),
    buildNoun('버스', '버스', 'bus'),
    buildNoun('닳다', '달타', 'to wear out'),
    buildNoun('쓰다', '쓰다', 'to wear (a hat)'),
    buildNoun('모자', '모자', 'cap', 'hat'),
  ],
  [
    buildNoun('학교', '학꾜', 'school'),
    buildNoun('삭제', '삭쩨', 'deletion'),
    buildNoun('배고프다', '배고프다', 'to be hungry'),
    buildNoun('카페', '카페', 'café'),
    buildNoun('시', '시', "o'clock"),
    buildNoun('-님', '님', 'Mr.', 'Ms.'),
    buildNoun('티셔츠', '티셔츠', 'T-shirt'),
    buildNoun('옷차림', '옫차림', 'wearing style'),
  ],
];
const INDEXES = LEVELS.map(createSearchIndex);

function searchSpellings(query: string) {
  return searchWords(INDEXES, query).map(({ spelling }) => spelling);
}

const spellingArbitrary = fc
  .array(syllableArbitrary, { minLength: 1, maxLength: 4 })
  .map((blocks) => blocks.join(''));

describe('searchWords', () => {
  it.each(['학교'.normalize('NFD'), '하', '학ㄱ', 'ㅎㄱ', '학꾜', 'hakgyo', ' SCHOOL '])(
    'finds 학교 by "%s"',
    (query) => {
      expect(searchSpellings(query)).toContain('학교');
    },
  );

  it.each(['학교', 'ㅎㄱ', '[학꾜]', 'hak-gyo', 'school'])(
    'ranks exact, then prefix, then inner matches of "%s"',
    (query) => {
      expect(searchSpellings(query)).toEqual(['학교', '학교생활', '중학교']);
    },
  );

  it('finds 사과 by the half-typed 삭, after words that start with 삭', () => {
    expect(searchSpellings('삭')).toEqual(['삭제', '사과']);
  });

  it('keeps teaching order among equal matches', () => {
    expect(searchSpellings('ㅅ')).toEqual(['시', '사과', '삭제']);
  });

  it('reads a cluster as two initial consonants', () => {
    expect(searchSpellings('ㅄ')).toEqual(['버스']);
  });

  it('matches English only at the start of a word', () => {
    expect(searchSpellings('eat')).toEqual(['먹다']);
  });

  it.each(['hungry', 'be hungry', 'to be hungry'])('ignores "to be" for "%s"', (query) => {
    expect(searchSpellings(query)).toEqual(['배고프다']);
  });

  it('takes a meaning without its qualifier as exact', () => {
    expect(searchSpellings('wear')).toEqual(['쓰다', '닳다', '옷차림']);
  });

  it('ranks any whole meaning above a qualifier', () => {
    expect(searchSpellings('hat')).toEqual(['모자', '쓰다']);
  });

  it.each([
    ['cafe', '카페'],
    ['o’clock', '시'],
    ['t shirt', '티셔츠'],
    ['님', '-님'],
    ['-님', '-님'],
  ])('ignores accents and punctuation for "%s"', (query, expected) => {
    expect(searchSpellings(query)).toEqual([expected]);
  });

  it.each(['(', '.*', '|', '\\', 'cap|hat', '사과\n먹다'])('finds nothing for %j', (query) => {
    expect(searchSpellings(query)).toEqual([]);
  });

  it('finds nothing for 5,000 characters', () => {
    expect(searchSpellings('학'.repeat(5000))).toEqual([]);
  });

  it('returns every word in order for a blank query', () => {
    expect(searchWords(INDEXES, ' ')).toEqual(LEVELS.flat());
  });

  it('finds nothing in an empty index', () => {
    expect(searchWords([createSearchIndex([])], '학')).toEqual([]);
  });

  it('finds a word after every keystroke of its spelling', () => {
    fc.assert(
      fc.property(spellingArbitrary, (spelling) => {
        const word = buildWord(spelling);
        const indexes = [createSearchIndex([word])];
        const keystrokes = [...disassemble(spelling)];
        keystrokes.forEach((_, index) => {
          expect(searchWords(indexes, assemble(keystrokes.slice(0, index + 1)))).toEqual([word]);
        });
      }),
    );
  });

  it('ranks a word first for its own spelling', () => {
    fc.assert(
      fc.property(fc.uniqueArray(spellingArbitrary, { minLength: 1 }), (spellings) => {
        const words = spellings.map((spelling) => buildWord(spelling));
        const indexes = [createSearchIndex(words)];
        for (const word of words) expect(searchWords(indexes, word.spelling)[0]).toBe(word);
      }),
    );
  });

  it('returns no word twice for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        const spellings = searchSpellings(query);
        expect(new Set(spellings).size).toBe(spellings.length);
      }),
    );
  });
});
