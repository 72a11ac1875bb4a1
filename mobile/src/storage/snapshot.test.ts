import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/domain/progress/settings';

import { MemoryStorage } from '../../test/fakes/MemoryStorage';
import { Repository } from './Repository';
import { createEmptySnapshot } from './snapshot';
import type { Row } from './table';

const idRun = fc.record({ gap: fc.nat(700), length: fc.integer({ min: 1, max: 700 }) });

it('stores every row when runs of ids start and end inside chunks and batches', async () => {
  const property = fc.asyncProperty(fc.array(idRun, { maxLength: 4 }), async (runs) => {
    const sessions: Row[] = [];
    for (const { gap, length } of runs) {
      const firstId = (sessions.at(-1)?.[0] ?? -1) + 1 + gap;
      sessions.push(...Array.from({ length }, (_, index): Row => [firstId + index, 0, 0, 1, 0, 0]));
    }
    const repository = new Repository(new MemoryStorage(), {
      getTime: () => 0,
      onCorruptValue: jest.fn(),
    });

    await repository.replaceProgress({ ...createEmptySnapshot(DEFAULT_SETTINGS), sessions });

    expect((await repository.readSnapshot()).sessions).toEqual(sessions);
  });

  await fc.assert(property, { numRuns: 20 });
});
