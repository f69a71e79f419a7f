/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialQueue() {
  let previousOperation: Promise<unknown> = Promise.resolve();
  return function enqueue<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = previousOperation.then(operation);
    previousOperation = result.catch(() => undefined);
    return result;
  };
}
