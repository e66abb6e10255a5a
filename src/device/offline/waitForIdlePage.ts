const INPUT_EVENTS = ['keydown', 'pointerdown'];
const INPUT_PAUSE_MS = 1500;

function waitForFirstScreen(): Promise<void> {
  return new Promise((resolve) => {
    const root = document.getElementById('root');
    if (!root || root.hasChildNodes()) return resolve();
    new MutationObserver((_mutations, observer) => {
      observer.disconnect();
      resolve();
    }).observe(root, { childList: true });
  });
}

/** `requestIdleCallback` is unsuitable: it fires between keystrokes, and Safari lacks it. */
function waitForInputPause(): Promise<void> {
  return new Promise((resolve) => {
    const listeners = new AbortController();
    let timeoutId: number | undefined;

    function restartTimer(): void {
      window.clearTimeout(timeoutId);
      timeoutId = window.setTimeout(() => {
        listeners.abort();
        resolve();
      }, INPUT_PAUSE_MS);
    }

    for (const type of INPUT_EVENTS) {
      window.addEventListener(type, restartTimer, { capture: true, signal: listeners.signal });
    }
    restartTimer();
  });
}

/** Resolves when the first screen has rendered and there has been no input for `INPUT_PAUSE_MS`. */
export async function waitForIdlePage(): Promise<void> {
  await waitForFirstScreen();
  await waitForInputPause();
}
