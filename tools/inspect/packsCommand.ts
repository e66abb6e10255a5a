import { Command } from 'commander';

import { ENGLISH_MEANINGS } from '../../src/core/meanings/en/meanings';
import { listAllPackItems } from '../../src/core/packs/packs';
import { printJsonLine } from './printJsonLine';

export const packsCommand = new Command('packs')
  .description('print every pack item in teaching order')
  .action(() => {
    for (const { id, packId, hanzi, zhuyin } of listAllPackItems()) {
      printJsonLine({ id, pack: packId, hanzi, zhuyin, meaning: ENGLISH_MEANINGS[id] });
    }
  });
