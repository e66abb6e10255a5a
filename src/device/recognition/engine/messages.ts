import type { EngineFiles } from './tesseractLineReader';

/** The only message that a worker receives. */
export interface RecognitionRequest extends EngineFiles {
  readonly photoUri: string;
}

/** What the worker, and the web view around it, report. `result` and `error` are final. */
export type RecognitionEvent =
  | { readonly type: 'progress'; readonly ratio: number }
  | { readonly type: 'result'; readonly passages: string[] }
  | { readonly type: 'error'; readonly message: string };

export type RecognitionListener = (event: RecognitionEvent) => void;
