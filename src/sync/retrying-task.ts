import { calculateRetryDelayMs } from './backoff';

/** Runs a task one at a time, and again with backoff after a failure, until `signal` is aborted. */
export class RetryingTask {
  private activeRun: Promise<void> | undefined;
  private isRunRequested = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly signal: AbortSignal,
  ) {}

  /** A request during a run causes one more. Resolves when they have ended, and never rejects. */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.activeRun;
  }

  private readonly cancelRetry = (): void => {
    clearTimeout(this.retryTimer);
    this.signal.removeEventListener('abort', this.cancelRetry);
  };

  private async runWhileRequested(): Promise<void> {
    this.cancelRetry();
    while (this.isRunRequested && !this.signal.aborted) {
      this.isRunRequested = false;
      this.failureCount = await this.task().then(
        () => 0,
        () => this.failureCount + 1,
      );
    }
    this.activeRun = undefined;
    if (this.failureCount > 0 && !this.signal.aborted) {
      this.signal.addEventListener('abort', this.cancelRetry);
      this.retryTimer = setTimeout(
        () => void this.requestRun(),
        calculateRetryDelayMs(this.failureCount),
      );
    }
  }
}
