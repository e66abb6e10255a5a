import { INACTIVITY_TIMEOUT_MS, superviseRecognition } from './superviseRecognition';

jest.useFakeTimers();

function startRecognition() {
  const controller = new AbortController();
  const startWork = jest.fn();
  const onProgress = jest.fn();
  const result = superviseRecognition(startWork, { onProgress, signal: controller.signal });
  const [emitEvent, workSignal] = startWork.mock.lastCall;
  return { controller, onProgress, result, emitEvent, workSignal };
}

test.each([
  ['aborted', ({ controller }) => controller.abort()],
  ['timed out', () => jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS)],
  ['failed', ({ emitEvent }) => emitEvent({ type: 'error', message: 'Out of memory' })],
])('rejects with "%s" and stops the work', async (message, interruptRecognition) => {
  const recognition = startRecognition();
  interruptRecognition(recognition);
  await expect(recognition.result).rejects.toThrow(message);
  expect(recognition.workSignal.aborted).toBe(true);
});

test('does not time out while progress continues', async () => {
  const { result, emitEvent } = startRecognition();
  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);
  emitEvent({ type: 'progress', ratio: 0.5 });
  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);
  emitEvent({ type: 'result', lines: [{ text: '你好' }] });
  await expect(result).resolves.toEqual([{ text: '你好' }]);
});

test('does not time out when a suspended app resumes', async () => {
  const { result, emitEvent } = startRecognition();
  // On resumption, each overdue timer fires once.
  jest.runOnlyPendingTimers();
  emitEvent({ type: 'result', lines: [{ text: '你好' }] });
  await expect(result).resolves.toEqual([{ text: '你好' }]);
});

test('reports progress only until it settles', async () => {
  const { result, emitEvent, onProgress } = startRecognition();
  emitEvent({ type: 'progress', ratio: 0.5 });
  emitEvent({ type: 'result', lines: [] });
  await result;
  emitEvent({ type: 'progress', ratio: 0.9 });
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('does not start if the signal is already aborted', async () => {
  const startWork = jest.fn();
  await expect(superviseRecognition(startWork, { signal: AbortSignal.abort() })).rejects.toThrow(
    'aborted',
  );
  expect(startWork).not.toHaveBeenCalled();
});

test('rejects if the engine fails to load', async () => {
  const startWork = () => Promise.reject(new Error('Status 404'));
  const { signal } = new AbortController();
  await expect(superviseRecognition(startWork, { signal })).rejects.toThrow('Status 404');
});
