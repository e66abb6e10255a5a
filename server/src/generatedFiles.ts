import fs from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORY = path.resolve(__dirname, '../../generated');

/** Reads a file that `npm run assets` builds. */
export function readGeneratedFile(assetName: string, fileName: string): Buffer {
  const filePath = path.join(GENERATED_DIRECTORY, assetName, fileName);
  if (!fs.existsSync(filePath)) throw new Error(`${filePath} is missing; run "npm run assets"`);
  return fs.readFileSync(filePath);
}
