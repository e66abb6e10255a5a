// The router answers the browser's back button by resetting its state, which bypasses
// `usePreventRemove`. This module undoes that history step before the router sees it.

interface Interception {
  /** The path of the guarded screen. */
  readonly pathname: string;
  readonly onBack: () => void;
}

let interception: Interception | undefined;
let isUndoing = false;

function handlePopState(event: PopStateEvent): void {
  if (!interception) return;
  if (window.location.pathname === interception.pathname) {
    if (!isUndoing) return;
    event.stopImmediatePropagation();
    isUndoing = false;
    interception.onBack();
    return;
  }
  // A step forward opens a screen on top of the guarded one, so nothing is lost.
  const isStepForward = 'navigation' in window && !window.navigation.canGoForward;
  if (isStepForward) return;
  event.stopImmediatePropagation();
  isUndoing = true;
  history.forward();
}

/** Must be called before the router mounts, because listeners run in the order of registration. */
export function installBackInterceptor(): void {
  window.addEventListener('popstate', handlePopState);
}

/** Returns a function that ends the interception. */
export function interceptBrowserBack(newInterception: Interception): () => void {
  interception = newInterception;
  return () => {
    if (interception === newInterception) interception = undefined;
  };
}
