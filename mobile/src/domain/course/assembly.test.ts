import fc from 'fast-check';

import { createSeededRandom } from '../random';
import {
  clearSlot,
  getAssembledBlock,
  getTileRole,
  insertTile,
  startAssembly,
  type Assembly,
} from './assembly';

function createAssembly(glyph: string, distractors: string, seed = 1) {
  return startAssembly(
    { kind: 'assemble', glyph, spokenForm: glyph, romanization: '', distractors: [...distractors] },
    createSeededRandom(seed),
  );
}

function insertLetters(initialAssembly: Assembly, letters: string) {
  return [...letters].reduce((assembly, letter) => {
    const tile = assembly.tiles.find(
      (tile) => tile.letter === letter && !getTileRole(assembly, tile.id),
    );
    return insertTile(assembly, tile!.id);
  }, initialAssembly);
}

describe('assembly', () => {
  it('offers the letters of the block and the distractors', () => {
    const letters = createAssembly('몸', 'ㅇㅜ').tiles.map(({ letter }) => letter);
    expect(letters.sort()).toEqual([...'ㅁㅁㅇㅗㅜ']);
  });

  it.each([
    ['ㅁㅜㄴ', '문'],
    ['ㅜㅁㄴ', '문'],
    ['ㄴㅜㅁ', '눔'],
    ['ㅁㅗㅜㄴ', '문'],
    ['ㅁㅜㅂㄴ', '문'],
    ['ㅁㅜ', undefined],
    ['ㅁㅜㄸ', undefined],
  ])('assembles the taps %s into %s', (letters, block) => {
    expect(getAssembledBlock(insertLetters(createAssembly('문', 'ㅂㅗㄸ'), letters))).toBe(block);
  });

  it('refills a cleared slot', () => {
    const assembly = clearSlot(insertLetters(createAssembly('문', 'ㅂ'), 'ㅂㅜㄴ'), 'initial');
    expect(getAssembledBlock(insertLetters(assembly, 'ㅁ'))).toBe('문');
  });

  it('never holds one tile in two slots', () => {
    fc.assert(
      fc.property(fc.integer(), fc.array(fc.nat(5)), (seed, tileIds) => {
        const { tileByRole } = tileIds.reduce(insertTile, createAssembly('몸', 'ㅇㅜ', seed));
        const tiles = Object.values(tileByRole);
        expect(new Set(tiles).size).toBe(tiles.length);
      }),
    );
  });
});
