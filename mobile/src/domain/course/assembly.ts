import { composeSyllable, decomposeSyllable, FINALS, INITIALS, VOWELS } from '../hangul/syllable';
import { shuffleItems, type RandomSource } from '../random';
import { getBlockLayout, type SlotRole } from './getBlockLayout';
import type { AssembleStep } from './lesson';

interface LetterTile {
  /** Unique within an assembly, where a letter can occur twice (몸). */
  id: number;
  letter: string;
}

/** The immutable state of an assemble step. */
export interface Assembly {
  /** All tiles in display order, including those in a slot. */
  readonly tiles: readonly LetterTile[];
  /** The roles of the block's slots, in writing order. */
  readonly roles: readonly SlotRole[];
  readonly tileByRole: Readonly<Partial<Record<SlotRole, LetterTile>>>;
}

const LETTERS_BY_ROLE: Record<SlotRole, readonly string[]> = {
  initial: INITIALS,
  vowel: VOWELS,
  final: FINALS,
};

export function startAssembly(step: AssembleStep, random: RandomSource): Assembly {
  const parts = decomposeSyllable(step.glyph);
  const roles = getBlockLayout(step.glyph).slots.map((slot) => slot.role);
  const letters = shuffleItems([...roles.map((role) => parts[role]), ...step.distractors], random);
  return { tiles: letters.map((letter, id) => ({ id, letter })), roles, tileByRole: {} };
}

/** Returns the role of the slot that holds the tile, or undefined when it is in no slot. */
export function getTileRole(assembly: Assembly, tileId: number): SlotRole | undefined {
  return assembly.roles.find((role) => assembly.tileByRole[role]?.id === tileId);
}

/**
 * Moves a tile into the first empty slot that accepts its letter. When all such slots are full,
 * it replaces the tile in the last one, so that every tap has an effect.
 */
export function insertTile(assembly: Assembly, tileId: number): Assembly {
  const tile = assembly.tiles.find(({ id }) => id === tileId);
  if (!tile || getTileRole(assembly, tileId)) return assembly;

  const validRoles = assembly.roles.filter((role) => LETTERS_BY_ROLE[role].includes(tile.letter));
  const targetRole = validRoles.find((role) => !assembly.tileByRole[role]) ?? validRoles.at(-1);
  if (!targetRole) return assembly;
  return { ...assembly, tileByRole: { ...assembly.tileByRole, [targetRole]: tile } };
}

export function clearSlot(assembly: Assembly, role: SlotRole): Assembly {
  return { ...assembly, tileByRole: { ...assembly.tileByRole, [role]: undefined } };
}

/** Returns the block to pass to `answerStep`, or undefined while a slot is empty. */
export function getAssembledBlock({ roles, tileByRole }: Assembly): string | undefined {
  const { initial, vowel, final } = tileByRole;
  if (!initial || !vowel || (roles.includes('final') && !final)) return undefined;
  return composeSyllable({
    initial: initial.letter,
    vowel: vowel.letter,
    final: final?.letter ?? '',
  });
}
