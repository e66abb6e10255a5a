import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { build as bundleScript } from 'esbuild';

import type { AssetBuilder } from '../assets/assetBuilder';
import { resolveProjectPath } from '../paths';

const WASM_FILE = 'node_modules/tesseract.js-core/tesseract-core-simd-lstm.wasm';
export const MODEL_FILE =
  'node_modules/@tesseract.js-data/chi_tra/4.0.0_best_int/chi_tra.traineddata.gz';
const ENGINE_DIRECTORY = 'src/device/recognition/engine';

/**
 * The text recogniser's worker script, WebAssembly and model. The script is a self-contained asset,
 * not a Metro chunk, because a `file://` page can start a worker only from a `blob:` URL.
 */
export const recognitionBuilder: AssetBuilder = {
  name: 'recognition',
  inputPaths: [
    WASM_FILE,
    MODEL_FILE,
    ENGINE_DIRECTORY,
    'src/core/recognition',
    'src/core/zhuyin/han.ts',
    'tools/recognition/recognitionBuilder.ts',
  ],
  async build(outputDirectory) {
    const wasm = fs.readFileSync(resolveProjectPath(WASM_FILE));
    fs.writeFileSync(path.join(outputDirectory, 'wasm.bin'), gzipSync(wasm, { level: 9 }));
    fs.copyFileSync(resolveProjectPath(MODEL_FILE), path.join(outputDirectory, 'model.bin'));
    await bundleScript({
      entryPoints: [resolveProjectPath(ENGINE_DIRECTORY, 'worker.ts')],
      outfile: path.join(outputDirectory, 'worker.bin'),
      bundle: true,
      minify: true,
      // The first versions with WebAssembly SIMD and DecompressionStream.
      target: ['chrome91', 'safari16.4', 'firefox113'],
      // Emscripten's loader requires these only under Node.
      external: ['fs', 'crypto'],
    });
  },
};
