import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import type { Environment } from '../../src/settings';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export interface ServerProcess {
  readonly origin: string;
  /** Resolves to the next log line that has this message. */
  readonly waitForLog: (message: string) => Promise<string>;
  /** Sends SIGTERM and resolves to the exit code. */
  readonly stop: () => Promise<number | null>;
}

/** Runs an entry point on a free loopback port. Rejects with its standard error if it exits. */
export async function startServerProcess(
  entryPoint: 'server/src/main.ts' | 'dev/server.ts',
  environment: Environment = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    cwd: PROJECT_ROOT,
    env: { ...environment, NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0' },
  });
  const exitCodePromise = new Promise<number | null>((resolve) => child.once('close', resolve));

  const logLines = createInterface(child.stdout);
  function waitForLog(message: string): Promise<string> {
    return new Promise((resolve) => {
      logLines.on('line', (line) => {
        if (line.includes(`"${message}"`)) resolve(line);
      });
    });
  }

  const port = await new Promise<number>((resolve, reject) => {
    void waitForLog('Listening').then((line) =>
      resolve((JSON.parse(line) as { port: number }).port),
    );
    void Promise.all([exitCodePromise, text(child.stderr)]).then(([exitCode, errorOutput]) =>
      reject(new Error(`${entryPoint} exited with code ${exitCode}: ${errorOutput}`)),
    );
  });
  return {
    origin: `http://127.0.0.1:${port}`,
    waitForLog,
    stop() {
      child.kill('SIGTERM');
      return exitCodePromise;
    },
  };
}
