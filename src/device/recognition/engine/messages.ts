import type { RecognizedLine, WritingDirection } from '../../../core/recognition/text/textLine';

export interface RecognitionInput {
  readonly photoUri: string;
  readonly direction?: WritingDirection;
}

/** The only message that a worker receives. */
export interface RecognitionRequest extends RecognitionInput {
  /** The `CharacterModel`, as gzip-compressed JSON. */
  readonly model: ArrayBuffer;
}

/** What the worker, and the web view around it, report. `result` and `error` are final. */
export type RecognitionEvent =
  | { readonly type: 'progress'; readonly ratio: number }
  | { readonly type: 'result'; readonly lines: RecognizedLine[] }
  | { readonly type: 'error'; readonly message: string };

export type RecognitionListener = (event: RecognitionEvent) => void;
