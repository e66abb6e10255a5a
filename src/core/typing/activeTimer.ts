/** The longest interval between two events that counts as practice time. */
const MAX_IDLE_MS = 30_000;

export interface ActiveTimer {
  readonly activeMs: number;
  /** The monotonic time of the last event, or null while the timer is paused. */
  readonly lastEventMs: number | null;
}

export function startTimer(nowMs: number): ActiveTimer {
  return { activeMs: 0, lastEventMs: nowMs };
}

/** Adds the time since the last event. A paused timer resumes and adds nothing. */
export function advanceTimer(timer: ActiveTimer, nowMs: number): ActiveTimer {
  const elapsedMs = Math.min(nowMs - (timer.lastEventMs ?? nowMs), MAX_IDLE_MS);
  return { activeMs: timer.activeMs + elapsedMs, lastEventMs: nowMs };
}

export function pauseTimer(timer: ActiveTimer, nowMs: number): ActiveTimer {
  return { activeMs: advanceTimer(timer, nowMs).activeMs, lastEventMs: null };
}
