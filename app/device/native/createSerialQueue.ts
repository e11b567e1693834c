/** Returns a function that starts each task once the previous one has settled. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previousTask.then(task);
    // The caller receives the rejection through `result`.
    previousTask = result.catch(() => undefined);
    return result;
  };
}
