export type FilePickResult =
  | { readonly status: 'picked'; readonly name: string; readonly bytes: Uint8Array }
  | { readonly status: 'cancelled' }
  | { readonly status: 'tooLarge'; readonly name: string };

export interface TextFile {
  readonly name: string;
  readonly mimeType: 'text/csv' | 'application/json';
  readonly text: string;
}

export interface Files {
  /** A file of more than `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<FilePickResult>;
  /** Hands the file to the learner as UTF-8, through the share sheet or a download. */
  exportFile(file: TextFile): Promise<void>;
  /** Writes the file to a directory that the learner picks. Absent where `exportFile` can save. */
  readonly saveFile?: (file: TextFile) => Promise<'saved' | 'cancelled'>;
}
