import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const COPIED = [
  'package.json',
  'tsconfig.json',
  'app.config.ts',
  'assets',
  'config',
  'dev/index.tsx',
  'index.ts',
  'modules',
  'platform/owner.ts',
  'src/services/owner.ts',
];

/** What the app config needs, in a temporary folder, since prebuild rewrites its project. */
export function copyProject(owner: unknown) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'quiz-release-'));
  const inCopy = (file: string) => path.join(folder, file);
  COPIED.forEach((file) => fs.cpSync(path.join(ROOT, file), inCopy(file), { recursive: true }));
  fs.symlinkSync(path.join(ROOT, 'node_modules'), inCopy('node_modules'), 'junction');
  fs.writeFileSync(inCopy('owner.json'), JSON.stringify(owner));

  return {
    pathOf: inCopy,
    expo: (args: string[], env: Record<string, string> = {}) =>
      spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: folder,
        encoding: 'utf8',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
      }),
    read: (file: string) => fs.readFileSync(inCopy(file), 'utf8'),
    has: (file: string) => fs.existsSync(inCopy(file)),
    remove: () => fs.rmSync(folder, { recursive: true }),
  };
}
