import { dictionary } from '../../../test/support/importing';
import { LongTask, TaskCancelledError } from '../scheduling/LongTask';
import { ListReader } from './ListReader';
import { openList } from './openList';

async function createReader(text, source = 'file') {
  return ListReader.create(await openList(text, source, dictionary));
}

async function listPartSizes(reader) {
  const sizes = [];
  while (reader.hasNextPart) sizes.push((await reader.readNextPart()).rows.length);
  return sizes;
}

async function readWithRoles(text, roles) {
  const list = await openList(text, 'file', dictionary);
  const table = { ...list.table, roles, isConfirmed: true };
  const { rows } = await (await ListReader.create({ ...list, table })).readNextPart();
  return rows.map(({ hanzi, meaning }) => `${hanzi}|${meaning}`);
}

test.each([
  [500, [500]],
  [501, [500, 1]],
])('reads a header and %i rows in parts of %j', async (rowCount, expected) => {
  const reader = await createReader(`生詞,英文\n${'貓,cat\n'.repeat(rowCount)}The end`);
  expect(await listPartSizes(reader)).toEqual(expected);
});

test('reads one pasted line of 600 sentences in parts', async () => {
  const reader = await createReader('我很好。'.repeat(600), 'paste');
  expect(await listPartSizes(reader)).toEqual([500, 100]);
});

test('resumes a cancelled part without losing or repeating a row', async () => {
  const reader = await createReader('貓\n狗\n魚');
  const task = new LongTask();
  jest
    .spyOn(task, 'yieldIfDue')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new TaskCancelledError());
  await expect(reader.readNextPart(task)).rejects.toThrow(TaskCancelledError);
  expect((await reader.readNextPart()).rows.map(({ hanzi }) => hanzi)).toEqual(['貓', '狗', '魚']);
});

test.each([
  ['swaps the Chinese and the meaning', '天気,天氣', ['meaning', 'chinese'], ['天氣|天気']],
  ['skips a column', '貓,cat,pets', ['chinese', 'meaning', 'skip'], ['貓|cat']],
  ['takes a reading as the meaning', '茶,chá', ['chinese', 'meaning'], ['茶|chá']],
  ['joins two meanings', '貓\tcat\tneko', ['chinese', 'meaning', 'meaning'], ['貓|cat; neko']],
])("%s at the learner's request", async (_, text, roles, expected) => {
  expect(await readWithRoles(text, roles)).toEqual(expected);
});
