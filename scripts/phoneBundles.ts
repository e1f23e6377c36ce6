import { existsSync, readdirSync, readFileSync } from 'node:fs';
import * as v from 'valibot';

import type { StorePlatform } from '../platform/store/nativeStore';

const SourceMapSchema = v.object({ sources: v.array(v.string()) });

/** The paths of what `npm run build` wrote for a platform. */
export function builtFiles(platform: StorePlatform, ending: '.hbc' | '.map'): string[] {
  const folder = `dist/native/_expo/static/js/${platform}`;
  if (!existsSync(folder)) throw new Error(`${folder} is missing. Run "npm run build" first.`);
  return readdirSync(folder)
    .filter((name) => name.endsWith(ending))
    .map((name) => `${folder}/${name}`);
}

export function bundledSources(platform: StorePlatform): string[] {
  return builtFiles(platform, '.map').flatMap(
    (map) => v.parse(SourceMapSchema, JSON.parse(readFileSync(map, 'utf8'))).sources,
  );
}
