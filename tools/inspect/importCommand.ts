import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { Command } from 'commander';

import { decodeFile } from '../../src/core/importing/decodeFile';
import { ImportError } from '../../src/core/importing/ImportError';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../../src/core/importing/importLimits';
import { parseImport } from '../../src/core/importing/parseImport';
import { loadDictionaryFromDisk } from '../dictionary/loadDictionaryFromDisk';
import { printJsonLine } from './printJsonLine';

interface ImportOptions {
  readonly encoding?: string;
  readonly paste?: boolean;
  readonly leftOut?: boolean;
}

async function printImport(filePath: string, options: ImportOptions): Promise<void> {
  // `end` is inclusive, so a file over the limit gives one byte too many and is refused.
  const bytes = await buffer(createReadStream(filePath, { end: MAX_IMPORT_BYTES }));
  const text = decodeFile({ name: path.basename(filePath), bytes }, options.encoding);
  const source = options.paste ? 'paste' : 'file';
  const { rows, leftOutLines } = await parseImport(text, source, loadDictionaryFromDisk());
  if (options.leftOut) {
    for (const line of leftOutLines) printJsonLine({ text: line.text, reason: line.reason });
    return;
  }

  if (rows.length === 0) throw new ImportError('noChinese');
  if (rows.length > MAX_IMPORT_ROWS) {
    console.error(
      `The file has ${rows.length} rows and the limit of one import is ${MAX_IMPORT_ROWS}. ` +
        `The app offers it in ${Math.ceil(rows.length / MAX_IMPORT_ROWS)} parts.`,
    );
  }
  for (const { candidate } of rows) {
    printJsonLine({ hanzi: candidate.hanzi, zhuyin: candidate.zhuyin, meaning: candidate.meaning });
  }
}

export const importCommand = new Command('import')
  .description('print the candidates that a word list gives')
  .argument('<file>', 'a text or CSV file')
  .option('--encoding <label>', 'the encoding of a file that is not Unicode, such as big5')
  .option('--paste', "read the file's text as if it were pasted")
  .option('--left-out', 'print the lines that are set aside, with their reasons, instead')
  .action(printImport);
