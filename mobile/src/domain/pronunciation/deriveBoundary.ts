import { applyMonophthongization } from './rules/applyMonophthongization';
import type { Boundary, BoundaryContext, SoundChange } from './soundChange';
import { SOUND_RULES } from './soundRules';

type BoundaryStep = Pick<SoundChange, 'ruleId' | 'cause' | 'boundaryBefore' | 'boundaryAfter'>;

/**
 * Returns the steps from the spelled letters of a boundary to its spoken letters. Consonants and
 * the vowel are derived apart, so that an irregular one does not hide the rules of the other.
 */
export function deriveBoundary(context: BoundaryContext): BoundaryStep[] {
  const { spelled, spoken } = context;
  const withSpokenConsonants = { ...spoken, vowel: spelled.vowel };
  const consonantSteps = findConsonantSteps(spelled, context) ?? [
    createIrregularStep(spelled, withSpokenConsonants),
  ];
  if (spelled.vowel === spoken.vowel) return consonantSteps;
  return [...consonantSteps, deriveVowel(withSpokenConsonants, context)];
}

/**
 * Depth-first search for rules that reach the spoken consonants; null when there are none. The
 * spoken form selects among rules that depend on word structure, which the word data does not hold.
 * No rule undoes another, so the recursion ends.
 */
function findConsonantSteps(boundary: Boundary, context: BoundaryContext): BoundaryStep[] | null {
  const { spoken } = context;
  if (boundary.final === spoken.final && boundary.initial === spoken.initial) return [];

  for (const [ruleId, applyRule] of SOUND_RULES) {
    const result = applyRule(boundary, context);
    if (!result || ruleId === 'monophthongization') continue;
    const boundaryAfter = { ...boundary, ...result.letters };
    const remainingSteps = findConsonantSteps(boundaryAfter, context);
    if (remainingSteps) {
      const step = { ruleId, cause: result.cause, boundaryBefore: boundary, boundaryAfter };
      return [step, ...remainingSteps];
    }
  }
  return null;
}

function deriveVowel(boundaryBefore: Boundary, context: BoundaryContext): BoundaryStep {
  const boundaryAfter = context.spoken;
  const result = applyMonophthongization(boundaryBefore, context);
  return result?.letters.vowel === boundaryAfter.vowel
    ? { ruleId: 'monophthongization', cause: result.cause, boundaryBefore, boundaryAfter }
    : createIrregularStep(boundaryBefore, boundaryAfter);
}

function createIrregularStep(boundaryBefore: Boundary, boundaryAfter: Boundary): BoundaryStep {
  return { ruleId: null, cause: 'irregular', boundaryBefore, boundaryAfter };
}
