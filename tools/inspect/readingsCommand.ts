import readline from 'node:readline';

import { Command } from 'commander';

import { loadDictionaryFromDisk } from '../dictionary/loadDictionaryFromDisk';
import { printJsonLine } from './printJsonLine';

export const readingsCommand = new Command('readings')
  .description('print the Zhuyin of each line of standard input')
  .action(async () => {
    const dictionary = loadDictionaryFromDisk();
    for await (const text of readline.createInterface({
      input: process.stdin,
      crlfDelay: Infinity,
    })) {
      const zhuyin = dictionary.getReadings(dictionary.convertToTraditional(text));
      printJsonLine({ text, zhuyin });
    }
  });
