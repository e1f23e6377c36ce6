import { execSync } from 'node:child_process';
import path from 'node:path';

import * as v from 'valibot';

import type { StorePlatform } from '../platform/store/nativeStore';

const ExpoModulesSchema = v.record(v.string(), v.object({ path: v.string() }));
const NativeLibrariesSchema = v.object({
  dependencies: v.record(v.string(), v.object({ root: v.string() })),
});

/** Asks Expo's autolinking what a native build would ask it. */
export function autolinking(
  command: 'search' | 'resolve' | 'react-native-config',
  platform: StorePlatform,
): unknown {
  const name = platform === 'ios' && command !== 'react-native-config' ? 'apple' : platform;
  const line = `npx --no -- expo-modules-autolinking ${command} --platform ${name} --json`;
  return JSON.parse(execSync(line, { encoding: 'utf8' }));
}

/** The folder of each package whose native code is linked, from the project's root. */
export function linkedFolders(platform: StorePlatform): string[] {
  const modules = v.parse(ExpoModulesSchema, autolinking('search', platform));
  const libraries = v.parse(NativeLibrariesSchema, autolinking('react-native-config', platform));
  return [
    ...Object.values(modules).map((module) => module.path),
    ...Object.values(libraries.dependencies).map((library) => library.root),
  ].map((folder) => path.relative('.', folder).replaceAll(path.sep, '/'));
}
