import fs from 'node:fs';

import { program } from 'commander';

import { buildLexicon } from './buildLexicon';
import { loadLexiconSources, type SourcePaths } from './lexiconSources';
import { LEXICON_PATH } from './loadInputMethodFromDisk';

program
  .name('lexicon:build')
  .description('Builds the lexicon of the input method. docs/input-method.md lists its sources.')
  .requiredOption('--chewing <file>', "libchewing's tsi.src")
  .requiredOption('--essay <file>', "rime-essay's essay.txt")
  .requiredOption('--arpa <file>', "libime's lm_sc.arpa")
  .action((paths: SourcePaths) => {
    const bytes = buildLexicon(loadLexiconSources(paths));
    fs.writeFileSync(LEXICON_PATH, bytes);
    console.log(`Wrote ${bytes.length} bytes to ${LEXICON_PATH}`);
  })
  .parse();
