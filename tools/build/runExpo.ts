import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';

import { PROJECT_ROOT } from '../paths';

export interface ExportOptions {
  /** Clears Metro's cache, which holds the `EXPO_PUBLIC_*` values of earlier builds. */
  readonly clearCache?: boolean;
}

/** Runs Expo CLI with its network requests and telemetry turned off. Throws if it fails. */
export function runExpo(args: readonly string[], options: ExecFileSyncOptions = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
    ...options,
  });
}

/** Replaces `outputDirectory` with the production bundles, their assets and their source maps. */
export function runExpoExport(
  platforms: readonly ('android' | 'ios' | 'web')[],
  outputDirectory: string,
  { clearCache }: ExportOptions,
): void {
  runExpo([
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory],
    ...['--source-maps', 'external'],
    ...(clearCache ? ['--clear'] : []),
  ]);
}
