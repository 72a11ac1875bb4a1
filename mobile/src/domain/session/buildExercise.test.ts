import { loadLevel } from '../../content/words';
import { isBuildCorrect } from './buildExercise';

const BANANA = loadLevel(1).find((word) => word.spelling === '바나나')!;

it('treats equal blocks as interchangeable', () => {
  expect(isBuildCorrect(BANANA, ['바', '나', '나'])).toBe(true);
});

it('rejects the right blocks in another order', () => {
  expect(isBuildCorrect(BANANA, ['나', '바', '나'])).toBe(false);
});
