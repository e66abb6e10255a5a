import { useCallback, useEffect, useRef, useState } from 'react';

import { LongTask, TaskCancelledError } from '../core/scheduling/LongTask';

interface LongTaskState {
  /** The running task's progress from 0 to 1, or null if none is running. */
  readonly progressRatio: number | null;
  /** Cancels the previous task. Resolves when `work` ends or is cancelled; rejects if it fails. */
  readonly runTask: (work: (task: LongTask) => Promise<void>) => Promise<void>;
  readonly cancelTask: () => void;
}

/** Runs one `LongTask` at a time for a component, and cancels it on unmount. */
export function useLongTask(): LongTaskState {
  const [progressRatio, setProgressRatio] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);

  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback(
    async (work: (task: LongTask) => Promise<void>) => {
      cancelTask();
      const controller = new AbortController();
      controllerRef.current = controller;
      const task = new LongTask({ signal: controller.signal, onProgress: setProgressRatio });
      try {
        // The progress is rendered before any of the work starts.
        await task.yieldNow(0);
        await work(task);
      } catch (error) {
        if (!(error instanceof TaskCancelledError)) throw error;
      } finally {
        if (controllerRef.current === controller) setProgressRatio(null);
      }
    },
    [cancelTask],
  );

  return { progressRatio, runTask, cancelTask };
}
