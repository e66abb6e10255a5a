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

async function buildIfStale({ name, inputPaths, build }: AssetBuilder): Promise<void> {
  const outputDirectory = resolveProjectPath('generated', name);
  const hashFile = path.join(outputDirectory, '.input-hash');
  const inputHash = hashInputs(inputPaths);
  if (fs.existsSync(hashFile) && fs.readFileSync(hashFile, 'utf8') === inputHash) return;

  // Standard output is reserved for `inspect`, which runs this first.
  console.error(`Generating generated/${name}`);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  await build(outputDirectory);
  fs.writeFileSync(hashFile, inputHash);
}

void Promise.all(BUILDERS.map(buildIfStale));
