/**
 * Wraps `task` so that its runs never overlap. Each call settles with a run that began after the
 * call; all the calls made during one run share the next.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  return () => {
    if (!nextRun) {
      nextRun = lastRun.then(() => {
        nextRun = null;
        return task();
      });
      // The run's callers receive its error; the run after it starts either way.
      lastRun = nextRun.catch(() => undefined);
    }
    return nextRun;
  };
}
