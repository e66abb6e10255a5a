import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export function resolveProjectPath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, ...segments);
}

/** Returns the absolute path of the file, or of every file below the directory, in sorted order. */
export function listFiles(projectPath: string): string[] {
  const absolutePath = resolveProjectPath(projectPath);
  if (fs.statSync(absolutePath).isFile()) return [absolutePath];
  return fs
    .readdirSync(absolutePath, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
