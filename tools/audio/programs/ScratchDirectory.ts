import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { Samples } from '../signal/samples';
import { writeWavFile } from '../signal/wavFile';

/** A temporary directory for the files that are exchanged with external programs. */
export class ScratchDirectory {
  readonly path = fs.mkdtempSync(path.join(os.tmpdir(), 'zhuyin-audio-'));
  private fileCount = 0;

  createFilePath(extension: string): string {
    return path.join(this.path, `${this.fileCount++}.${extension}`);
  }

  /** Returns the path of the new file. */
  writeWav(samples: Samples): string {
    const filePath = this.createFilePath('wav');
    writeWavFile(filePath, samples);
    return filePath;
  }
}

export function withScratchDirectory<Result>(run: (scratch: ScratchDirectory) => Result): Result {
  const scratch = new ScratchDirectory();
  try {
    return run(scratch);
  } finally {
    fs.rmSync(scratch.path, { recursive: true });
  }
}
