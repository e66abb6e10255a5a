import { Command } from 'commander';

import { recognizeLines } from '../../src/core/recognition/recognizeLines';
import { decodePhotoFile, loadLineReader } from '../recognition/nodeEngine';
import { printJsonLine } from './printJsonLine';

export const photoCommand = new Command('photo')
  .description('print the Chinese lines of each image, before wrapped lines are joined')
  .argument('<images...>', 'image files')
  .action(async (files: string[]) => {
    const readLine = await loadLineReader();
    for (const file of files) {
      try {
        const lines = recognizeLines(await decodePhotoFile(file), readLine);
        printJsonLine({ file, lines: lines.map(({ text }) => text) });
      } catch (error) {
        // One damaged file does not prevent the others from being read.
        console.error(`Cannot read "${file}": ${String(error)}`);
        process.exitCode = 1;
      }
    }
  });
