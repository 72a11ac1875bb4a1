import fc from 'fast-check';

import { composeSyllable, FINALS, INITIALS, VOWELS } from '../hangul/syllable';
import { PARTS_OF_SPEECH } from '../words/word';
import { describeSoundChange } from './describeSoundChange';
import { explainPronunciation } from './explainPronunciation';
import { replaySoundChanges } from './replaySoundChanges';
import { isLexicalChange } from './soundChange';

function explainNoun(spelling: string, spokenForm: string) {
  return explainPronunciation({ spelling, spokenForm, pos: 'noun' });
}

function createBlockArbitrary(finals: readonly string[]) {
  return fc
    .record({
      initial: fc.constantFrom(...INITIALS),
      vowel: fc.constantFrom(...VOWELS),
      final: fc.constantFrom(...finals),
    })
    .map(composeSyllable);
}

const wordArbitrary = fc
  .tuple(
    fc.array(
      fc.tuple(createBlockArbitrary(FINALS), createBlockArbitrary(['', ...'ㄱㄴㄷㄹㅁㅂㅇ'])),
      {
        minLength: 1,
        maxLength: 5,
      },
    ),
    fc.constantFrom(...PARTS_OF_SPEECH),
  )
  .map(([blocks, pos]) => ({
    spelling: blocks.map(([spelled]) => spelled).join(''),
    spokenForm: blocks.map(([, spoken]) => spoken).join(''),
    pos,
  }));

describe('explainPronunciation', () => {
  it.each([
    ['나무', '나무'],
    ['-님', '님'],
  ])('finds no change in %s', (spelling, spokenForm) => {
    expect(explainNoun(spelling, spokenForm)).toEqual([]);
  });

  it('gives the rule, the blocks and both forms of a change', () => {
    expect(explainNoun('한국어', '한구거')).toMatchObject([
      {
        ruleId: 'resyllabification',
        blockIndexes: [1, 2],
        formBefore: '한국어',
        formAfter: '한구거',
      },
    ]);
  });

  it.each([
    ['독립', '동닙', 'nasalization 독닙, nasalization 동닙'],
    [
      '꽃잎',
      '꼰닙',
      'nInsertion 꽃닢, codaNeutralization 꼳닢, nasalization 꼰닢, codaNeutralization 꼰닙',
    ],
    ['물약', '물략', 'nInsertion 물냑, lateralization 물략'],
    ['많이', '마니', 'hDeletion 만이, resyllabification 마니'],
    ['첫해', '처태', 'codaNeutralization 첟해, aspiration 처태'],
    ['첫인상', '처딘상', 'codaNeutralization 첟인상, resyllabification 처딘상'],
    ['값어치', '가버치', 'clusterSimplification 갑어치, resyllabification 가버치'],
    ['옷장', '옫짱', 'codaNeutralization 옫장, tensification 옫짱'],
    ['닫혀', '다처', 'palatalization 다쳐, monophthongization 다처'],
    ['콧물', '콘물', 'saiSiot 콘물'],
  ])('orders the changes from %s to %s', (spelling, spokenForm, expected) => {
    const steps = explainNoun(spelling, spokenForm).map(
      ({ ruleId, formAfter }) => `${ruleId} ${formAfter}`,
    );
    expect(steps.join(', ')).toBe(expected);
  });

  it.each([
    ['여권', '여꿘'],
    ['싫증', '실쯩'],
  ])('marks the change in %s as a fact of the word', (spelling, spokenForm) => {
    expect(explainNoun(spelling, spokenForm).map(isLexicalChange)).toEqual([true]);
  });

  it('still explains the consonants beside an irregular vowel', () => {
    const ruleIds = explainNoun('국회', '구퀘').map(({ ruleId }) => ruleId);
    expect(ruleIds).toEqual(['aspiration', null]);
  });

  it('rejects a spoken form of another length', () => {
    expect(() => explainNoun('학교', '학')).toThrow(RangeError);
  });

  it('replays to the spoken form for any word', () => {
    fc.assert(
      fc.property(wordArbitrary, (word) => {
        expect(replaySoundChanges(word, explainPronunciation(word))).toBe(word.spokenForm);
      }),
    );
  });

  it('gives only changes that alter a block and have a complete sentence', () => {
    fc.assert(
      fc.property(wordArbitrary, (word) => {
        for (const change of explainPronunciation(word)) {
          expect(change.blockIndexes).not.toEqual([]);
          expect(describeSoundChange(change)).not.toContain('undefined');
        }
      }),
    );
  });
});
