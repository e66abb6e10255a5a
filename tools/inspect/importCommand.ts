import { readFile, stat } from 'node:fs/promises';

import { Command } from 'commander';

import { createCandidates } from '../../src/core/importing/createCandidates';
import { decodeFile } from '../../src/core/importing/decodeFile';
import {
  assertImportSize,
  MAX_IMPORT_ROWS,
  splitIntoParts,
} from '../../src/core/importing/importLimits';
import { parseImport } from '../../src/core/importing/parseImport';
import { loadDictionaryFromDisk } from '../dictionary/loadDictionaryFromDisk';
import { printJsonLine } from './printJsonLine';

export const importCommand = new Command('import')
  .description('print the candidates that a word list gives')
  .argument('<file>', 'a text or CSV file')
  .option('--encoding <label>', 'the encoding of a file that is not Unicode, such as big5')
  .action(async (filePath: string, { encoding }: { encoding?: string }) => {
    assertImportSize((await stat(filePath)).size);
    const rows = parseImport(decodeFile(await readFile(filePath), encoding), 'file');
    const parts = splitIntoParts(rows);
    if (parts.length > 1) {
      console.error(
        `The file has ${rows.length} rows and the limit of one import is ${MAX_IMPORT_ROWS}. ` +
          `The app offers it in ${parts.length} parts.`,
      );
    }

    const dictionary = loadDictionaryFromDisk();
    for (const part of parts) {
      for (const { hanzi, zhuyin, meaning } of createCandidates(part, dictionary)) {
        printJsonLine({ hanzi, zhuyin, meaning });
      }
    }
  });
