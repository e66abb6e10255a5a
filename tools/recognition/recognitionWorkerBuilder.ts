import path from 'node:path';

import { build as bundleScript } from 'esbuild';

import type { AssetBuilder } from '../assets/assetBuilder';
import { resolveProjectPath } from '../paths';

const ENGINE_DIRECTORY = 'src/device/recognition/engine';

/**
 * The text recogniser's worker script. It is a self-contained asset, not a Metro chunk, because a
 * `file://` page can start a worker only from a `blob:` URL.
 */
export const recognitionWorkerBuilder: AssetBuilder = {
  name: 'recognition/worker',
  inputPaths: [
    ENGINE_DIRECTORY,
    'src/core/recognition',
    'src/core/zhuyin/han.ts',
    'tools/recognition/recognitionWorkerBuilder.ts',
  ],
  async build(outputDirectory) {
    await bundleScript({
      entryPoints: [resolveProjectPath(ENGINE_DIRECTORY, 'worker.ts')],
      outfile: path.join(outputDirectory, 'worker.bin'),
      bundle: true,
      minify: true,
      // The first versions with OffscreenCanvas and DecompressionStream.
      target: ['chrome80', 'safari16.4', 'firefox113'],
    });
  },
};
