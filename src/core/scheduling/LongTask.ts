/** Short enough for touches to feel immediate. On Android, each yield can cost a 16 ms frame. */
const SLICE_DURATION_MS = 30;

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its AbortSignal');
  }
}

interface LongTaskOptions {
  readonly signal?: AbortSignal;
  /** Called before each yield, with a ratio from 0 to 1. */
  readonly onProgress?: (ratio: number) => void;
}

/**
 * Long work on the JavaScript thread. It yields to the event loop between time slices and reports
 * its progress. Once `signal` is aborted, every method rejects with a `TaskCancelledError`.
 */
export class LongTask {
  constructor(
    private readonly options: LongTaskOptions = {},
    /** Shared with subtasks, so that several short stages do not add up to one long slice. */
    private readonly slice = { startedAtMs: performance.now() },
  ) {}

  /** Returns a task whose progress from 0 to 1 is this task's from `startRatio` to `endRatio`. */
  createSubtask(startRatio: number, endRatio: number): LongTask {
    const { signal, onProgress } = this.options;
    const reportScaledProgress = (ratio: number) =>
      onProgress?.(startRatio + ratio * (endRatio - startRatio));
    return new LongTask({ signal, onProgress: reportScaledProgress }, this.slice);
  }

  /** For work that yields by other means, such as awaiting a database request. */
  reportProgress(ratio: number): void {
    this.throwIfCancelled();
    this.options.onProgress?.(ratio);
  }

  /** Reports `ratio` and yields if the current time slice has ended. */
  async yieldIfDue(ratio: number): Promise<void> {
    if (this.isSliceOver()) await this.yieldNow(ratio);
    this.throwIfCancelled();
  }

  /** Reports `ratio` and starts a new time slice. Use it before a long library call. */
  async yieldNow(ratio: number): Promise<void> {
    this.reportProgress(ratio);
    // React Native implements setImmediate as a microtask, which lets no touch or frame through.
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.slice.startedAtMs = performance.now();
    this.throwIfCancelled();
  }

  /** Like `Array.prototype.forEach`. `visit` is synchronous and should take a few ms at most. */
  async forEach<T>(values: readonly T[], visit: (value: T, index: number) => void): Promise<void> {
    this.throwIfCancelled();
    let index = 0;
    for (const value of values) {
      if (this.isSliceOver()) await this.yieldNow(index / values.length);
      visit(value, index++);
    }
  }

  /** Like `Array.prototype.map`, with the time slices of `forEach`. */
  async map<T, R>(values: readonly T[], transform: (value: T, index: number) => R): Promise<R[]> {
    const results: R[] = [];
    await this.forEach(values, (value, index) => results.push(transform(value, index)));
    return results;
  }

  private isSliceOver(): boolean {
    return performance.now() - this.slice.startedAtMs >= SLICE_DURATION_MS;
  }

  private throwIfCancelled(): void {
    if (this.options.signal?.aborted) throw new TaskCancelledError();
  }
}
