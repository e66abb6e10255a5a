/** Leaves time for the frame to reach the screen. */
const DELAY_AFTER_FRAME_MS = 40;

/**
 * Defers work that must not delay a key's result. The delay counts from the next frame, which can
 * come late on a slow device. Returns a function that cancels `task`.
 */
export function scheduleAfterFrame(task: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const frameId = requestAnimationFrame(() => {
    timeout = setTimeout(task, DELAY_AFTER_FRAME_MS);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timeout);
  };
}
