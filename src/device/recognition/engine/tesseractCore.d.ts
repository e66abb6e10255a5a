// The package has no types. These declare the part of Tesseract's C++ API that the app calls.

declare module 'tesseract.js-core/tesseract-core-simd-lstm' {
  export interface ResultIterator {
    GetUTF8Text(level: number): string;
    Confidence(level: number): number;
    Next(level: number): boolean;
  }

  interface TessBaseApi {
    /** Returns 0 on success. */
    Init(dataPath: null, language: string, engineMode: number, configFile: string): number;
    /** Reads the file `/input`. Returns 0 on success. */
    SetImageFile(exifOrientation: number, angle: number): number;
    SetVariable(name: string, value: string): boolean;
    SetPageSegMode(mode: number): void;
    /** Returns 0 on success. */
    Recognize(monitor: null): number;
    GetIterator(): ResultIterator;
  }

  interface TesseractModule {
    readonly FS: { writeFile(path: string, data: Uint8Array | string): void };
    readonly TessBaseAPI: new () => TessBaseApi;
    destroy(object: ResultIterator): void;
  }

  interface ModuleOptions {
    instantiateWasm(
      imports: WebAssembly.Imports,
      onInstance: (instance: WebAssembly.Instance) => void,
    ): void;
  }

  export default function createTesseractModule(options: ModuleOptions): Promise<TesseractModule>;
}
