import { Command } from 'commander';

import { listStageItems, STAGES } from '../../src/core/course/course';
import { ENGLISH_MEANINGS } from '../../src/core/meanings/en/meanings';
import { getClipPath } from '../audio/clipPaths';
import { printJsonLine } from './printJsonLine';

export const courseCommand = new Command('course')
  .description('print every course item in teaching order')
  .action(() => {
    for (const stage of STAGES) {
      for (const { id, hanzi, zhuyin } of listStageItems(stage)) {
        const audio = { female: getClipPath(id, 'female'), male: getClipPath(id, 'male') };
        printJsonLine({ id, stage: stage.id, hanzi, zhuyin, meaning: ENGLISH_MEANINGS[id], audio });
      }
    }
  });
