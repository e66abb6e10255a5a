/** Advances `performance.now` at each call, so that a `LongTask` yields at every opportunity. */
export function mockSlowClock() {
  let nowMs = performance.now();
  return jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 50));
}
