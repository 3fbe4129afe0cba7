import { readAhead, runOverlapped } from './overlap.ts';

test('goes on with the task while an operation runs', async () => {
  const { promise, resolve } = Promise.withResolvers();

  const result = await runOverlapped(async (startOperation) => {
    await startOperation(() => promise);
    resolve();
    return 'done';
  });

  expect(result).toBe('done');
});

test('starts no operation after one has failed', async () => {
  const operation = jest.fn().mockRejectedValue(new Error('disk is full'));

  const result = runOverlapped(async (startOperation) => {
    await startOperation(operation);
    await startOperation(operation);
  });

  await expect(result).rejects.toThrow('disk is full');
  expect(operation).toHaveBeenCalledTimes(1);
});

test('lets the last operation finish when the task fails', async () => {
  let isFinished = false;

  const result = runOverlapped(async (startOperation) => {
    await startOperation(() => new Promise(setImmediate).then(() => (isFinished = true)));
    throw new Error('cancelled');
  });

  await expect(result).rejects.toThrow('cancelled');
  expect(isFinished).toBe(true);
});

test('yields the values in the order of their keys', async () => {
  const values = readAhead([1, 2, 3], async (key) => 10 * key);

  expect(await Array.fromAsync(values)).toEqual([10, 20, 30]);
});

test('reads one value ahead', async () => {
  const read = jest.fn(async (key) => key);

  await readAhead([1, 2, 3], read).next();

  expect(read.mock.calls).toEqual([[1], [2]]);
});
