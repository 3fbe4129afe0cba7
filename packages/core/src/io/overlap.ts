/** Waits for the previous operation, then starts this one and resolves without waiting for it. */
export type StartOperation = (operation: () => Promise<unknown>) => Promise<void>;

/**
 * Lets `task` go on while its latest native operation runs, such as a write. Settles only after the
 * last operation has, and rejects if any of them fails.
 */
export async function runOverlapped<Result>(
  task: (startOperation: StartOperation) => Promise<Result>,
): Promise<Result> {
  let pendingOperation: Promise<unknown> = Promise.resolve();
  try {
    const result = await task(async (operation) => {
      await pendingOperation;
      pendingOperation = operation();
      // The next `await` throws its failure.
      pendingOperation.catch(() => undefined);
    });
    await pendingOperation;
    return result;
  } finally {
    await pendingOperation.catch(() => undefined);
  }
}

/** Yields the result of `read` for each key, and reads the next while the caller uses one. */
export async function* readAhead<Key, Value>(
  keys: Iterable<Key>,
  read: (key: Key) => Promise<Value>,
): AsyncGenerator<Value> {
  let pendingRead: Promise<Value> | null = null;
  for (const key of keys) {
    const previousRead: Promise<Value> | null = pendingRead;
    await previousRead;
    pendingRead = read(key);
    // The next `await` throws its failure, unless the caller stops first.
    pendingRead.catch(() => undefined);
    if (previousRead !== null) yield await previousRead;
  }
  if (pendingRead !== null) yield await pendingRead;
}
