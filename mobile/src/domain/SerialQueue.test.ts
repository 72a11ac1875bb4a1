import { SerialQueue } from './SerialQueue';

it('starts an operation only after the previous one has ended', async () => {
  const queue = new SerialQueue();
  const events: string[] = [];

  await Promise.all([
    queue.runInOrder(async () => {
      await new Promise((resolve) => setImmediate(resolve));
      events.push('first ended');
    }),
    queue.runInOrder(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first ended', 'second started']);
});

it('passes a rejection to its own caller only', async () => {
  const queue = new SerialQueue();
  const error = new Error('The operation failed.');

  const results = await Promise.allSettled([
    queue.runInOrder(() => Promise.reject(error)),
    queue.runInOrder(async () => 'result'),
  ]);

  expect(results).toEqual([
    { status: 'rejected', reason: error },
    { status: 'fulfilled', value: 'result' },
  ]);
});
