import { composeSyllable, decomposeSyllable, splitSyllables } from '../hangul/syllable';
import type { Boundary, BoundaryContext, PronouncedWord } from './soundChange';

/** Returns the spelling without an affix's hyphen, so that it aligns with `spokenForm`. */
export function getSpelledForm({ spelling }: Pick<PronouncedWord, 'spelling'>): string {
  return splitSyllables(spelling).join('');
}

/** `index` is that of the block after the boundary, from 0 to `form.length`. */
export function readBoundary(form: string, index: number): Boundary {
  const final = index > 0 ? decomposeSyllable(form.charAt(index - 1)).final : '';
  if (index === form.length) return { final, initial: '', vowel: '' };
  const { initial, vowel } = decomposeSyllable(form.charAt(index));
  return { final, initial, vowel };
}

export function writeBoundary(form: string, index: number, boundary: Boundary): string {
  const { final, initial, vowel } = boundary;
  const blocks = form.split('');
  const left = blocks[index - 1];
  const right = blocks[index];
  if (left) blocks[index - 1] = composeSyllable({ ...decomposeSyllable(left), final });
  if (right) blocks[index] = composeSyllable({ ...decomposeSyllable(right), initial, vowel });
  return blocks.join('');
}

export function createBoundaryContext(word: PronouncedWord, index: number): BoundaryContext {
  const spelledForm = getSpelledForm(word);
  return {
    word,
    prefix: spelledForm.slice(0, index),
    suffix: spelledForm.slice(index),
    spelled: readBoundary(spelledForm, index),
    spoken: readBoundary(word.spokenForm, index),
  };
}

/** True when the blocks on both sides of the boundary are Sino-Korean. */
export function isSinoKoreanBoundary({ word, prefix }: BoundaryContext): boolean {
  const characters = [...(word.hanja ?? '')].slice(prefix.length - 1, prefix.length + 1);
  return /^[^가-힣]{2}$/u.test(characters.join(''));
}

/** True when a silent ㅇ with ㅣ or a y-vowel follows the boundary. */
export function precedesIOrY({ initial, vowel }: Boundary): boolean {
  return initial === 'ㅇ' && 'ㅣㅑㅒㅕㅖㅛㅠ'.includes(vowel);
}
