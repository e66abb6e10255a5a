import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

const MAX_FRAME_COUNT = 5;
const MAX_CAUSE_DEPTH = 4;

interface SerializedError {
  readonly type: string;
  readonly code?: string;
  readonly status?: number;
  readonly frames?: readonly string[];
  readonly cause?: SerializedError;
}

function listStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .slice(0, MAX_FRAME_COUNT)
    .map((line) => line.trim());
}

/** Returns a system or SQLSTATE code. A provider's own code is free text and is not returned. */
function getErrorCode(error: Error): string | undefined {
  const code = 'code' in error ? error.code : undefined;
  return typeof code === 'string' && /^[A-Z0-9_]+$/.test(code) ? code : undefined;
}

/** Omits `message`, because parsers and translation providers quote their input in it. */
function serializeError(error: unknown, depth = 0): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    code: getErrorCode(error),
    status: 'status' in error && typeof error.status === 'number' ? error.status : undefined,
    frames: listStackFrames(error),
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** Creates a JSON logger. `destination` defaults to standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: serializeError } }, destination);
}
