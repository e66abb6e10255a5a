import fs from 'node:fs';
import path from 'node:path';

import { resolveProjectPath } from '../paths';

const MODEL_FILE_NAME = /model.*\.bin$/i;

export function assertHttpsApiUrl(apiUrl = ''): void {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is "${apiUrl}"`);
  }
}

export function assertRecognitionModels(directory: string): void {
  const fileNames = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
  const modelNames = fileNames.filter((name) => MODEL_FILE_NAME.test(name));
  if (modelNames.length === 0) throw new Error(`${directory} contains no recognition model`);
  for (const name of modelNames) {
    const modelFile = path.join(directory, name);
    if (fs.statSync(modelFile).size === 0) throw new Error(`${modelFile} is empty`);
  }
}

/** Throws unless the build will have a backend address and its recognition models. */
export function assertReleaseInputs(): void {
  assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
  assertRecognitionModels(resolveProjectPath('generated/recognition/model'));
}

/** A development client loads its JavaScript from the dev server, so it needs no release inputs. */
export function assertEasBuildInputs(): void {
  if (process.env.EAS_BUILD_PROFILE !== 'development') assertReleaseInputs();
}
