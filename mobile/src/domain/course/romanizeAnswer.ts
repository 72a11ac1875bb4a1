import { romanizeWord } from '../hangul/romanizeWord';
import { composeSyllable } from '../hangul/syllable';
import { getSpokenBlocks } from './getSpokenBlocks';

/** Romanizes an option or an assembled block, which has no spoken form in the content. */
export function romanizeAnswer(answer: string): string {
  const spokenForm = getSpokenBlocks(answer).map(composeSyllable).join('');
  return romanizeWord({ spelling: answer, spokenForm, pos: 'noun' });
}
