/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

/** Returns a copy of `items` in uniformly random order. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    shuffledItems.splice(Math.floor(random() * (shuffledItems.length + 1)), 0, item);
  }
  return shuffledItems;
}

/** Returns a deterministic source: a 32-bit counter passed through the MurmurHash3 finalizer. */
export function createSeededRandom(seed: number): RandomSource {
  let counter = seed;
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}
