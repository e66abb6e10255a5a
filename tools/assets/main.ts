import { fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { dictionaryBuilder } from '../dictionary/dictionaryBuilder';
import {
  courseFontsBuilder,
  fallbackFontsBuilder,
  japaneseFontsBuilder,
} from '../fonts/fontBuilders';
import { listFiles, resolveProjectPath } from '../paths';
import { characterModelBuilder } from '../recognition/characters/characterModelBuilder';
import { recognitionWorkerBuilder } from '../recognition/recognitionWorkerBuilder';
import { englishDictionaryBuilder } from '../translation/englishDictionaryBuilder';
import type { AssetBuilder } from './assetBuilder';

const BUILDERS: readonly AssetBuilder[] = [
  courseFontsBuilder,
  fallbackFontsBuilder,
  japaneseFontsBuilder,
  dictionaryBuilder,
  englishDictionaryBuilder,
  characterModelBuilder,
  recognitionWorkerBuilder,
];

function hashInputs(inputPaths: readonly string[]): string {
  const hash = createHash('sha256');
  for (const file of inputPaths.flatMap(listFiles)) hash.update(fs.readFileSync(file));
  return hash.digest('hex');
}

function getHashFile({ name }: AssetBuilder): string {
  return resolveProjectPath('generated', name, '.input-hash');
}

function isStale(builder: AssetBuilder): boolean {
  const hashFile = getHashFile(builder);
  return (
    !fs.existsSync(hashFile) || fs.readFileSync(hashFile, 'utf8') !== hashInputs(builder.inputPaths)
  );
}

async function runBuilder(builder: AssetBuilder): Promise<void> {
  // Standard output is reserved for `inspect`, which runs this first.
  console.error(`Generating generated/${builder.name}`);
  const outputDirectory = path.dirname(getHashFile(builder));
  const inputHash = hashInputs(builder.inputPaths);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  await builder.build(outputDirectory);
  fs.writeFileSync(getHashFile(builder), inputHash);
}

/** The builders are CPU-bound and independent, so each runs this script in its own process. */
function forkBuilder({ name }: AssetBuilder): void {
  fork(__filename, [name], { stdio: ['ignore', 'ignore', 'inherit', 'ipc'] }).on(
    'exit',
    (exitCode) => {
      if (exitCode !== 0) process.exitCode = 1;
    },
  );
}

const requestedBuilder = BUILDERS.find(({ name }) => name === process.argv[2]);
if (requestedBuilder) void runBuilder(requestedBuilder);
else BUILDERS.filter(isStale).forEach(forkBuilder);
