import { startWorker } from './startWorker';

jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ uri: 'asset.bin' }) } }));
jest.mock('../../../generated/recognition/model.bin', () => 1);
jest.mock('../../../generated/recognition/wasm.bin', () => 2);
jest.mock('../../../generated/recognition/worker.bin', () => 3);

test('requests no asset if the signal is already aborted', async () => {
  globalThis.XMLHttpRequest = jest.fn();
  await startWorker('blob:photo', jest.fn(), AbortSignal.abort());
  expect(XMLHttpRequest).not.toHaveBeenCalled();
});
