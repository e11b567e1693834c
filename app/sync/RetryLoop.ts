import { AppState } from 'react-native';

import { createSerialTask } from '@app/domain/serialTask';

const FIRST_RETRY_DELAY_MS = 500;
// A change made offline must reach other phones within 10 s of reconnecting.
const MAX_FOREGROUND_RETRY_DELAY_MS = 3000;
const IDLE_INTERVAL_MS = 60_000;

export function getRetryDelayMs(failureCount: number): number {
  const isInBackground = AppState.currentState === 'background';
  const maxDelayMs = isInBackground ? IDLE_INTERVAL_MS : MAX_FOREGROUND_RETRY_DELAY_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}

/** Runs a task serially: when woken, with backoff after a failure, and otherwise once a minute. */
export class RetryLoop {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** Settles with a run of the task that began after this call. */
  readonly runNow = createSerialTask(async () => {
    if (this.isStopped) {
      throw new Error('runNow was called on a stopped RetryLoop');
    }
    clearTimeout(this.timer);
    try {
      await this.task();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      throw error;
    } finally {
      this.scheduleNextRun();
    }
  });

  /** Like `runNow`, for callers that leave a failure to the retries. */
  readonly requestRun = (): void => {
    this.runNow().catch(() => undefined);
  };

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private scheduleNextRun(): void {
    if (!this.isStopped) {
      const delayMs = this.failureCount > 0 ? getRetryDelayMs(this.failureCount) : IDLE_INTERVAL_MS;
      this.timer = setTimeout(this.requestRun, delayMs);
    }
  }
}
