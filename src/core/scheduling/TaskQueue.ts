/** Runs tasks one at a time, so that each read-modify-write sees the result of the last. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  /** A rejected task rejects its own promise and does not stop later tasks. */
  runTask<T>(task: () => Promise<T>): Promise<T> {
    const result = this.tail.then(task, task);
    this.tail = result;
    return result;
  }
}
