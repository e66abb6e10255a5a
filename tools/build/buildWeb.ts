import fs from 'node:fs';
import path from 'node:path';

import { listFiles, resolveProjectPath } from '../paths';
import { buildServiceWorker } from './buildServiceWorker';
import { WEB_DIRECTORY, WEB_SOURCE_MAP_DIRECTORY } from './outputDirectories';
import { type ExportOptions, runExpoExport } from './runExpo';

const SOURCE_MAP_COMMENT = /^\/\/# sourceMappingURL=.*\n?/m;

/** Keeps the source maps for `checkExports`, outside the directory that is published. */
function moveSourceMaps(): void {
  const mapDirectory = resolveProjectPath(WEB_SOURCE_MAP_DIRECTORY);
  fs.rmSync(mapDirectory, { recursive: true, force: true });
  fs.mkdirSync(mapDirectory, { recursive: true });
  for (const mapFile of listFiles(WEB_DIRECTORY).filter((file) => file.endsWith('.map'))) {
    fs.renameSync(mapFile, path.join(mapDirectory, path.basename(mapFile)));
    const bundleFile = mapFile.replace(/\.map$/, '');
    const bundle = fs.readFileSync(bundleFile, 'utf8');
    fs.writeFileSync(bundleFile, bundle.replace(SOURCE_MAP_COMMENT, ''));
  }
}

export async function buildWeb(options: ExportOptions): Promise<void> {
  runExpoExport(['web'], WEB_DIRECTORY, options);
  moveSourceMaps();
  await buildServiceWorker(resolveProjectPath(WEB_DIRECTORY));
}
