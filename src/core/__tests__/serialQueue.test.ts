import { createSerialQueue } from '../serialQueue';

test('starts an operation only after the previous one has settled', async () => {
  const enqueue = createSerialQueue();
  const events = [];

  enqueue(async () => {
    await new Promise(resolve => setTimeout(resolve, 0));
    events.push('first');
  });
  await enqueue(async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

test('continues after an operation rejects', async () => {
  const enqueue = createSerialQueue();

  const failure = enqueue(() => Promise.reject(new Error('failed')));
  const success = enqueue(async () => 'done');

  await expect(failure).rejects.toThrow('failed');
  await expect(success).resolves.toBe('done');
});
