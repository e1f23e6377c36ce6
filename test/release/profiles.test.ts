import { existsSync, symlinkSync } from 'node:fs';

import eas from '../../eas.json';
import { EXAMPLE_OWNER, UNSET_OWNER } from './owners';
import { copyProject } from './projectCopy';

function evaluate(profile: keyof typeof eas.build, owner: unknown) {
  const project = copyProject(owner);
  const run = project.expo(['config', '--type', 'public', '--json'], eas.build[profile].env);
  project.remove();
  return run;
}

function namedIn(message: string): string[] {
  return [...new Set(message.match(/(?<=^ {2}- )[\w.]+/gm))];
}

describe('a store build', () => {
  test('stops and names everything that is missing', () => {
    const { status, stderr } = evaluate('production', UNSET_OWNER);

    expect(status).toBe(1);
    expect(namedIn(stderr)).toEqual([
      'easProjectId',
      'ios.bundleId',
      'ios.adMobAppId',
      'ios.bannerUnitId',
      'android.bundleId',
      'android.adMobAppId',
      'android.bannerUnitId',
      'contactEmail',
      'privacyPolicyUrl',
      'seller.name',
      'seller.representative',
      'seller.address',
      'seller.phone',
    ]);
  });

  test("stops at one of Google's test ids", () => {
    const ios = { ...EXAMPLE_OWNER.ios, bannerUnitId: 'ca-app-pub-3940256099942544/2934735716' };
    const { status, stderr } = evaluate('production', { ...EXAMPLE_OWNER, ios });

    expect(status).toBe(1);
    expect(namedIn(stderr)).toEqual(['ios.bannerUnitId']);
  });

  test("takes the owner's ids, and the production entry", () => {
    const config = JSON.parse(evaluate('production', EXAMPLE_OWNER).stdout);

    expect(config).toMatchObject({
      ios: { bundleIdentifier: EXAMPLE_OWNER.ios.bundleId },
      android: { package: EXAMPLE_OWNER.android.bundleId },
      extra: { eas: { projectId: EXAMPLE_OWNER.easProjectId } },
    });
    expect(config.plugins).toContainEqual([
      'react-native-google-mobile-ads',
      expect.objectContaining({
        iosAppId: EXAMPLE_OWNER.ios.adMobAppId,
        androidAppId: EXAMPLE_OWNER.android.adMobAppId,
      }),
    ]);
    expect(eas.build.production.env).not.toHaveProperty('ENTRY_FILE');
  });
});

test('any build names a detail that is malformed', () => {
  const android = { ...UNSET_OWNER.android, adMobAppId: EXAMPLE_OWNER.android.bannerUnitId };
  const { status, stderr } = evaluate('internal', { ...UNSET_OWNER, android });

  expect(status).toBe(1);
  expect(stderr).toContain('owner.json is not valid');
  expect(stderr).toContain('android.adMobAppId');
});

test('the preview is the dev entry, as an app apart from the real one', () => {
  expect(eas.build.preview.env.ENTRY_FILE).toMatch(/^dev\//);
  expect(existsSync(eas.build.preview.env.ENTRY_FILE)).toBe(true);
  expect(JSON.parse(evaluate('preview', EXAMPLE_OWNER).stdout)).toMatchObject({
    ios: { bundleIdentifier: `${EXAMPLE_OWNER.ios.bundleId}.preview` },
    android: { package: `${EXAMPLE_OWNER.android.bundleId}.preview` },
  });
});

describe('ENTRY_FILE in the environment', () => {
  const project = copyProject(EXAMPLE_OWNER);
  afterAll(() => project.remove());

  test.each(['production', 'internal'] as const)('stops %s at the dev entry', (profile) => {
    const { ENTRY_FILE } = eas.build.preview.env;
    const { status, stderr } = project.expo(['config'], { ...eas.build[profile].env, ENTRY_FILE });

    expect(status).toBe(1);
    expect(stderr).toContain(`ENTRY_FILE is ${ENTRY_FILE}`);
  });

  test('may be the real entry as Xcode names it: absolute, and perhaps through a link', () => {
    symlinkSync(project.pathOf('.'), project.pathOf('link'), 'junction');
    const ENTRY_FILE = project.pathOf('link/index.ts');

    expect(project.expo(['config'], { ...eas.build.production.env, ENTRY_FILE }).status).toBe(0);
  });
});
