import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from '../../tools/build/runExpo';
import { PROJECT_ROOT, resolveProjectPath } from '../../tools/paths';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/brand', 'plugins'];

/** Generates ios/ and android/ in `directory`, from the template that the expo package contains. */
export function prebuildProject(directory) {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(resolveProjectPath(input), path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(
    resolveProjectPath('node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], { cwd: directory, stdio: 'pipe' });
}

function runAutolinking(command) {
  const commandLine = `npx --no -- expo-modules-autolinking ${command} --platform android --json`;
  return JSON.parse(execSync(commandLine, { cwd: PROJECT_ROOT, encoding: 'utf8' }));
}

/** Returns the manifests of the autolinked libraries, which Gradle merges into a release build. */
export function readLibraryManifests() {
  const expoProjects = runAutolinking('resolve').modules.flatMap((module) => module.projects);
  const communityProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    (dependency) => dependency.platforms.android,
  );
  // Some libraries switch to AndroidManifestNew.xml under current versions of Gradle.
  const manifestPaths = [
    'main/AndroidManifest.xml',
    'main/AndroidManifestNew.xml',
    'release/AndroidManifest.xml',
  ];
  const manifestFiles = [...expoProjects, ...communityProjects]
    .flatMap(({ sourceDir }) => manifestPaths.map((file) => path.join(sourceDir, 'src', file)))
    .filter((file) => fs.existsSync(file));
  return Promise.all(manifestFiles.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Returns the sorted permission names that remain after `tools:node="remove"` is applied. */
export function mergePermissions(manifests) {
  const declarations = manifests
    .flatMap(({ manifest }) => [manifest['uses-permission'], manifest['uses-permission-sdk-23']])
    .flatMap((elements) => elements ?? [])
    .map((element) => element.$);
  const names = new Set(declarations.map((declaration) => declaration['android:name']));
  for (const declaration of declarations) {
    if (declaration['tools:node'] === 'remove') names.delete(declaration['android:name']);
  }
  return [...names].sort();
}
