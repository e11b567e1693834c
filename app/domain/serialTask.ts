type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task once the previous one has settled. */
export function createSerialQueue(): EnqueueTask {
  let previousTask: Promise<unknown> = Promise.resolve();

  return task => {
    const result = previousTask.then(task);
    // The caller receives the rejection through `result`.
    previousTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * Wraps `task` so that its runs never overlap. Each call settles with a run that began after the
 * call; all the calls made during one run share the next.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  const enqueueRun = createSerialQueue();
  let nextRun: Promise<void> | null = null;

  return () => {
    nextRun ??= enqueueRun(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
