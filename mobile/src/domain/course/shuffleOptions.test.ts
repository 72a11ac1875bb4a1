import { createSeededRandom } from '../random';
import type { RecogniseStep } from './lesson';
import { shuffleOptions } from './shuffleOptions';

it('moves the answer to each of the four indices', () => {
  const step: RecogniseStep = {
    kind: 'recognise',
    glyph: '아',
    spokenForm: '아',
    romanization: 'a',
    options: [...'아어오우'],
  };
  const random = createSeededRandom(1);
  const indices = Array.from({ length: 50 }, () => shuffleOptions(step, random).indexOf('아'));
  expect(new Set(indices)).toEqual(new Set([0, 1, 2, 3]));
});
