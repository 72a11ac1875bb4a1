import fc from 'fast-check';

import { createSeededRandom, shuffleItems } from './random';

it('keeps every item when shuffling', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), fc.integer(), (items, seed) => {
      expect(shuffleItems(items, createSeededRandom(seed)).sort()).toEqual([...items].sort());
    }),
  );
});

it('produces every order of three items', () => {
  const random = createSeededRandom(1);
  const orders = Array.from({ length: 100 }, () => shuffleItems([1, 2, 3], random).join());
  expect(new Set(orders).size).toBe(6);
});
