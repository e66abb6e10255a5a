import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { program } from 'commander';

import { arrangeLines } from '../../src/core/recognition/text/arrangeLines';
import { resolveProjectPath } from '../paths';
import { readExpectedLines } from './photoLabels';
import { runExportedPage } from './runExportedPage';

const PLATFORMS = ['ios', 'android'] as const;
const ENGINE_FILE_NAMES = ['worker/worker.bin', 'model/model.bin'];
const PHOTO_FILE = resolveProjectPath('test/fixtures/photos/lines-kai-photo.jpg');

/** One platform's entry in an export's `metadata.json`. */
interface PlatformMetadata {
  readonly bundle: string;
  readonly assets: readonly { readonly path: string; readonly ext: string }[];
}

function readMetadata(exportDirectory: string, platform: string): PlatformMetadata {
  const json = fs.readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(json) as { fileMetadata: Record<string, PlatformMetadata> };
  const metadata = fileMetadata[platform];
  assert(metadata, `metadata.json has no platform "${platform}"`);
  return metadata;
}

/** An exported page expects the layout of an installed update: every asset beside it, by hash. */
function installAssets(
  exportDirectory: string,
  { assets }: PlatformMetadata,
  installDirectory: string,
): string[] {
  return assets.map((asset) => {
    const file = path.join(installDirectory, `${path.parse(asset.path).name}.${asset.ext}`);
    fs.copyFileSync(path.join(exportDirectory, asset.path), file);
    return file;
  });
}

function assertIncludesEngine(files: readonly string[], platform: string): void {
  const contents = files.map((file) => fs.readFileSync(file));
  for (const fileName of ENGINE_FILE_NAMES) {
    const expected = fs.readFileSync(resolveProjectPath('generated/recognition', fileName));
    assert(
      contents.some((content) => content.equals(expected)),
      `The ${platform} export lacks the current generated/recognition/${fileName}`,
    );
  }
}

async function checkPlatform(
  exportDirectory: string,
  platform: string,
  installDirectory: string,
): Promise<void> {
  const metadata = readMetadata(exportDirectory, platform);
  const files = installAssets(exportDirectory, metadata, installDirectory);
  assertIncludesEngine(files, platform);

  const bundle = fs.readFileSync(path.join(exportDirectory, metadata.bundle));
  const pageFile = files.find(
    (file) => file.endsWith('.html') && bundle.includes(path.basename(file)),
  );
  assert(pageFile, `The ${platform} bundle refers to no exported DOM page`);

  const { lines, requestUrls } = await runExportedPage(pageFile, platform, PHOTO_FILE);
  const fileUrls = files.map((file) => pathToFileURL(file).href);
  const externalUrls = requestUrls.filter((url) => !fileUrls.includes(url));
  assert.deepEqual(externalUrls, []);
  assert.deepEqual(
    arrangeLines(lines).map(({ text }) => text),
    readExpectedLines(PHOTO_FILE),
  );
  console.log(
    `${platform}: read ${lines.length} lines with ${requestUrls.length} file:// requests`,
  );
}

async function checkExport(exportDirectory: string): Promise<void> {
  for (const platform of PLATFORMS) {
    const installDirectory = fs.mkdtempSync(path.join(os.tmpdir(), `${platform}-export-`));
    try {
      await checkPlatform(exportDirectory, platform, installDirectory);
    } finally {
      fs.rmSync(installDirectory, { recursive: true });
    }
  }
}

void program
  .name('checkPhoneExport')
  .description("Checks that each platform's export recognises a photo with no network.")
  .argument('<directory>', 'output of `expo export --platform ios --platform android`')
  .action(checkExport)
  .parseAsync();
