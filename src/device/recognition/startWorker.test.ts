import { startWorker } from './startWorker';

jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ uri: 'asset.bin' }) } }));
jest.mock('../../../generated/recognition/model/model.bin', () => 1);
jest.mock('../../../generated/recognition/worker/worker.bin', () => 2);

test('requests no asset if the signal is already aborted', async () => {
  globalThis.XMLHttpRequest = jest.fn();
  await startWorker({ photoUri: 'data:,' }, jest.fn(), AbortSignal.abort());
  expect(XMLHttpRequest).not.toHaveBeenCalled();
});
