import { execFileSync } from 'node:child_process';

/** Bundles a script with the shipped storage code, to be run in a Node process of its own. */
export function bundleForNode(entry: string, outfile: string): string {
  const flags = ['--bundle', '--platform=node', '--log-level=error', '--external:libsql'];
  const alias = '--alias:expo-sqlite=./test/support/withoutExpo.ts';
  execFileSync('node_modules/.bin/esbuild', [entry, ...flags, alias, `--outfile=${outfile}`]);
  return outfile;
}
