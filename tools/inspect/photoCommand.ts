import { Command, Option } from 'commander';

import type { Area } from '../../src/core/recognition/photoArea';
import {
  WRITING_DIRECTIONS,
  type WritingDirection,
} from '../../src/core/recognition/text/textLine';
import { loadClassifierFromDisk, readPhotoFile } from '../recognition/nodeEngine';
import { parseArea } from '../recognition/parseArea';
import { printJsonLine } from './printJsonLine';

interface PhotoOptions {
  readonly box?: Area;
  readonly direction?: WritingDirection;
  readonly doubtful: boolean;
}

export const photoCommand = new Command('photo')
  .description('print the Chinese lines of each image, before wrapped lines are joined')
  .argument('<images...>', 'image files')
  .option(
    '--box <left,top,width,height>',
    'read only this part, in fractions of the image',
    parseArea,
  )
  .addOption(
    new Option('--direction <direction>', 'the direction of the text').choices(WRITING_DIRECTIONS),
  )
  .option('--no-doubtful', 'omit the lines that the app leaves unchecked')
  .action(async (files: string[], { box, direction, doubtful }: PhotoOptions) => {
    const classifier = await loadClassifierFromDisk();
    for (const file of files) {
      try {
        const lines = await readPhotoFile(file, classifier, { area: box, direction });
        const printedLines = lines.filter(({ isDoubtful }) => doubtful || !isDoubtful);
        printJsonLine({ file, lines: printedLines.map(({ text }) => text) });
      } catch (error) {
        // One damaged file does not prevent the others from being read.
        console.error(`Cannot read "${file}": ${String(error)}`);
        process.exitCode = 1;
      }
    }
  });
