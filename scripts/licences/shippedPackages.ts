import { existsSync, readdirSync, readFileSync } from 'node:fs';

import * as v from 'valibot';

import type { StorePlatform } from '../../platform/store/nativeStore';
import { linkedFolders } from '../autolinking';

const SourceMapSchema = v.object({ sources: v.array(v.string()) });

const INNERMOST_PACKAGE = /(node_modules\/.*)?node_modules\/(@[^/]+\/)?[^/]+/;

/** The folder of every npm package that has JavaScript or native code in the app. */
export function shippedPackages(): string[] {
  const paths = (['ios', 'android'] as const).flatMap((platform) => [
    ...bundledFiles(platform),
    ...linkedFolders(platform),
  ]);
  return [...new Set(paths.flatMap((path) => INNERMOST_PACKAGE.exec(path)?.[0] ?? []))];
}

function bundledFiles(platform: StorePlatform): string[] {
  const folder = `dist/native/_expo/static/js/${platform}`;
  if (!existsSync(folder)) throw new Error(`${folder} is missing. Run "npm run build" first.`);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .map((name) => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')))
    .flatMap((map) => v.parse(SourceMapSchema, map).sources);
}
