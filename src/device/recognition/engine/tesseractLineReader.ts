import createTesseractModule, {
  type ResultIterator,
} from 'tesseract.js-core/tesseract-core-simd-lstm';

import type { GrayImage } from '../../../core/recognition/image/grayImage';
import type { LineReader, RecognizedCharacter } from '../../../core/recognition/lineReader';

/** The gzip-compressed contents of the files in `generated/recognition/`. */
export interface EngineFiles {
  readonly wasm: ArrayBuffer;
  readonly model: ArrayBuffer;
}

const LANGUAGE = 'chi_tra';
const OEM_LSTM_ONLY = 1;
/** The page segmentation mode that passes the whole image to the model as one line. */
const PSM_RAW_LINE = 13;
const RIL_SYMBOL = 4;
const CONFIG = [
  // The model's own configuration loads chi_tra_vert too, and "~" excludes a language.
  'tessedit_load_sublangs ~chi_tra_vert',
  // Every input is black on white, so a second pass on the inverted image is unnecessary.
  'tessedit_do_invert F',
  'user_defined_dpi 300',
].join('\n');

function decompressFile(file: ArrayBuffer): Promise<ArrayBuffer> {
  const stream = new Blob([file]).stream().pipeThrough(new DecompressionStream('gzip'));
  return new Response(stream).arrayBuffer();
}

function instantiateModule(wasm: ArrayBuffer): ReturnType<typeof createTesseractModule> {
  // Emscripten's `instantiateWasm` hook has no failure callback.
  return new Promise((resolve, reject) => {
    createTesseractModule({
      instantiateWasm(imports, onInstance) {
        WebAssembly.instantiate(wasm, imports)
          .then(({ instance }) => onInstance(instance))
          .catch(reject);
      },
    }).then(resolve, reject);
  });
}

function encodePgm({ width, height, pixels }: GrayImage): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + pixels.length);
  file.set(header);
  file.set(pixels, header.length);
  return file;
}

function listCharacters(iterator: ResultIterator): RecognizedCharacter[] {
  const characters: RecognizedCharacter[] = [];
  do {
    const text = iterator.GetUTF8Text(RIL_SYMBOL).trim();
    // Tesseract reports 100 + 5 ln(p).
    const confidence = Math.exp((iterator.Confidence(RIL_SYMBOL) - 100) / 5);
    if (text) characters.push({ text, confidence });
  } while (iterator.Next(RIL_SYMBOL));
  return characters;
}

/**
 * Starts tesseract.js's WebAssembly engine on the calling thread. The `createWorker` wrapper is not
 * used: it cannot load a model whose file name Metro has hashed, cannot be terminated while it
 * starts, and never settles if the model fails to load.
 */
export async function createTesseractLineReader(files: EngineFiles): Promise<LineReader> {
  const tesseract = await instantiateModule(await decompressFile(files.wasm));
  const model = new Uint8Array(await decompressFile(files.model));
  tesseract.FS.writeFile(`${LANGUAGE}.traineddata`, model);
  tesseract.FS.writeFile('/config', CONFIG);
  const api = new tesseract.TessBaseAPI();
  // Otherwise `Init` logs a warning for each legacy-engine parameter in the model's configuration.
  api.SetVariable('debug_file', '/dev/null');
  if (api.Init(null, LANGUAGE, OEM_LSTM_ONLY, '/config') !== 0) {
    throw new Error(`Tesseract failed to load the model "${LANGUAGE}"`);
  }
  api.SetPageSegMode(PSM_RAW_LINE);

  return (image) => {
    tesseract.FS.writeFile('/input', encodePgm(image));
    if (api.SetImageFile(1, 0) !== 0 || api.Recognize(null) !== 0) {
      throw new Error(`Tesseract failed on an image of ${image.width} by ${image.height} pixels`);
    }
    const iterator = api.GetIterator();
    const characters = listCharacters(iterator);
    tesseract.destroy(iterator);
    return characters;
  };
}
