import { execFileSync } from 'node:child_process';

import which from 'which';

/** Runs the first of `programNames` that is on PATH. A failure throws with its standard error. */
export function runProgram(programNames: readonly string[], args: readonly string[]): void {
  const executablePath = programNames
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error(`PATH has no program named ${programNames.join(' or ')}`);
  execFileSync(executablePath, args, { stdio: ['ignore', 'ignore', 'pipe'] });
}
