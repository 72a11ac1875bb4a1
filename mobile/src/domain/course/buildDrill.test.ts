import { createSeededRandom } from '../random';
import { buildDrill, type LetterMissCounts } from './buildDrill';
import { isGradedStep, type Lesson, type LessonStep } from './lesson';

function createLesson(id: number, letters: string, blocks: string): Lesson {
  const item = { spokenForm: '', romanization: '' };
  const steps = [
    ...[...letters].map((glyph): LessonStep => ({
      ...item,
      kind: 'intro',
      topic: 'letter',
      glyph,
    })),
    ...[...blocks].map((glyph): LessonStep => ({
      ...item,
      kind: 'assemble',
      glyph,
      distractors: [],
    })),
  ];
  return { id, title: '', subtitle: '', tileGlyph: '', passThreshold: 0.8, steps };
}

const lessons = [createLesson(1, 'ㅇㅏㅓㅗ', '아어오'), createLesson(2, 'ㄱㄴ', '가너')];

function createDrill(missCounts: LetterMissCounts, completedLessonIds: number[] = []) {
  return buildDrill({ missCounts, lessons, completedLessonIds }, createSeededRandom(1));
}

function getGradedGlyphs(...parameters: Parameters<typeof createDrill>) {
  return createDrill(...parameters)
    .steps.filter(isGradedStep)
    .map(({ glyph }) => glyph)
    .sort();
}

describe('buildDrill', () => {
  it('is empty when no known letter was missed', () => {
    expect(createDrill({ ㅏ: 0, x: 3 }).steps).toEqual([]);
  });

  it('takes the four most missed letters', () => {
    expect(createDrill({ ㅏ: 1, ㅓ: 2, ㅗ: 5, ㄱ: 4, ㄴ: 3 }).letters).toEqual([...'ㅗㄱㄴㅓ']);
  });

  it('repeats the intro before testing a letter', () => {
    expect(createDrill({ ㄱ: 1 }).steps.map(({ glyph }) => glyph)).toEqual(['ㄱ', '가']);
  });

  it('takes no step from a later lesson that is not completed', () => {
    expect(getGradedGlyphs({ ㅏ: 1 }, [1])).toEqual(['아']);
  });

  it('takes steps from completed lessons', () => {
    expect(getGradedGlyphs({ ㅏ: 1 }, [1, 2])).toEqual(['가', '아']);
  });

  it('tests a letter at most twice', () => {
    expect(getGradedGlyphs({ ㅇ: 9 })).toHaveLength(2);
  });

  it('includes a step once when it tests two missed letters', () => {
    expect(getGradedGlyphs({ ㄱ: 1, ㅏ: 1 }, [1, 2])).toEqual(['가', '아']);
  });
});
