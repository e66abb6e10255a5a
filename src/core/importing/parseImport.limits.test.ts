import { formatRows, importHanzi, importText } from '../../../test/support/importing';
import { MAX_IMPORT_BYTES } from './importLimits';

test.each([
  ['empty', ' \n\ufeff\u200b'],
  ['noChinese', 'cat,dog'],
  ['plecoBackup', '<plecoflash><headword>貓</headword></plecoflash>'],
  ['tooLarge', '貓'.repeat(MAX_IMPORT_BYTES / 3 + 1)],
])('rejects a paste as %s', async (reason, text) => {
  await expect(importText(text, 'paste')).rejects.toMatchObject({ reason });
});

test('accepts a file that exceeds the limit only when encoded as UTF-8', async () => {
  expect(await importHanzi(`貓\t${'貓'.repeat(MAX_IMPORT_BYTES / 2)}`)).toEqual(['貓']);
});

test('caps a run of combining marks', async () => {
  const [hanzi] = await importHanzi(`貓${'\u0301'.repeat(1000)}`);
  expect(hanzi).toHaveLength(31);
});

test.each(['\n', ',', '\n,,'])('reads the rows around a long run of %j', async (padding) => {
  const text = `貓,cat${padding.repeat(1000)}\n狗,dog`;
  expect(await formatRows(text)).toEqual(['貓|cat', '狗|dog']);
});
