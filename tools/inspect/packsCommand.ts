import { Command } from 'commander';

import { listAllPackItems } from '../../src/core/packs/packs';
import { getMeaning } from '../../src/i18n/meanings';
import { printJsonLine } from './printJsonLine';

export const packsCommand = new Command('packs')
  .description('print every pack item in teaching order')
  .action(() => {
    for (const { id, packId, hanzi, zhuyin } of listAllPackItems()) {
      printJsonLine({ id, pack: packId, hanzi, zhuyin, meaning: getMeaning({ id }) });
    }
  });
