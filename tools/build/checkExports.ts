import fs from 'node:fs';

import { z } from 'zod';

import { listFiles, resolveProjectPath } from '../paths';
import { PHONES_DIRECTORY, WEB_SOURCE_MAP_DIRECTORY } from './outputDirectories';

/** Metro lists a module by its path from the workspace root, with a leading slash. */
const DEVELOPMENT_MODULE = /^\/(dev|test)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const EXPORTS = [
  { directory: WEB_SOURCE_MAP_DIRECTORY, entryModule: '/index.web.ts' },
  { directory: `${PHONES_DIRECTORY}/_expo/static/js/ios`, entryModule: '/index.ts' },
  { directory: `${PHONES_DIRECTORY}/_expo/static/js/android`, entryModule: '/index.ts' },
  // The whole directory also holds the bundles of DOM components.
  { directory: PHONES_DIRECTORY, entryModule: '/index.ts' },
];

function listBundledModules(directory: string): string[] {
  if (!fs.existsSync(resolveProjectPath(directory))) {
    throw new Error(`${directory} does not exist. Run build:web and build:phones first.`);
  }
  const modules = listFiles(directory)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => sourceMapSchema.parse(JSON.parse(fs.readFileSync(file, 'utf8'))).sources);
  return [...new Set(modules)];
}

/** Requires `entryModule`, so that missing maps or a changed path format cannot pass the check. */
export function listBundleErrors(modules: readonly string[], entryModule: string): string[] {
  const errors = modules
    .filter((module) => DEVELOPMENT_MODULE.test(module))
    .map((module) => `contains the development module ${module}`);
  if (!modules.includes(entryModule)) errors.push(`lacks the entry module ${entryModule}`);
  return errors;
}

/** Throws if a production bundle contains a module from dev/ or test/. */
export function checkExports(): void {
  for (const { directory, entryModule } of EXPORTS) {
    const modules = listBundledModules(directory);
    const errors = listBundleErrors(modules, entryModule);
    if (errors.length > 0)
      throw new Error(errors.map((error) => `${directory} ${error}`).join('\n'));
    console.log(`${directory}: ${modules.length} modules, none from dev/ or test/`);
  }
}
