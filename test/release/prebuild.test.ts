import { existsSync, readFileSync } from 'node:fs';

import { linkedFolders } from '../../scripts/autolinking';
import { UNSET_OWNER } from './owners';
import { copyProject } from './projectCopy';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/EnvironmentExamQuiz';

const project = copyProject(UNSET_OWNER);

beforeAll(() => {
  const { status, stderr } = project.expo(['prebuild', '--no-install']);
  if (status !== 0) throw new Error(stderr);
});

afterAll(() => project.remove());

describe('the generated Android project', () => {
  const manifest = () => project.read(`${ANDROID}/AndroidManifest.xml`);

  function permissions(xml: string) {
    return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(
      ([tag, name]) => ({ name, removed: tag.includes('tools:node="remove"') }),
    );
  }

  test("asks only for what the app uses, counting its npm libraries' manifests", () => {
    const libraries = linkedFolders('android')
      .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
      .filter((file) => existsSync(file))
      .map((file) => readFileSync(file, 'utf8'));
    const all = [manifest(), ...libraries].flatMap(permissions);
    const kept = all.filter(
      ({ name }) => !all.some((other) => other.name === name && other.removed),
    );

    expect(new Set(kept.map(({ name }) => name))).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.VIBRATE',
        'android.permission.WAKE_LOCK',
      ]),
    );
  });

  test.each([
    ['keeps the records out of Google Drive', 'android:allowBackup="false"'],
    ['survives a visit to a banking app', 'android:launchMode="singleTop"'],
    ['stays upright', 'android:screenOrientation="portrait"'],
    ['receives no push', 'c2dm.permission.RECEIVE" tools:node="remove"'],
    ['has a test ad id', 'APPLICATION_ID" android:value="ca-app-pub-3940256099942544~3347511713"'],
    ['measures nothing at launch', 'DELAY_APP_MEASUREMENT_INIT" android:value="true"'],
  ])('%s', (_name, setting) => {
    expect(manifest()).toContain(setting);
  });

  test('is named in Japanese on a Japanese device and in English otherwise', () => {
    expect(project.read(`${ANDROID}/res/values-b+ja/strings.xml`)).toContain(
      '"app_name">"環境検定クイズ"<',
    );
    expect(project.read(`${ANDROID}/res/values/strings.xml`)).toContain(
      '"app_name">Environment Exam Quiz<',
    );
  });

  test.each([
    'mipmap-xxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxhdpi/notification_icon.png',
    'drawable-xxhdpi/splashscreen_logo.png',
  ])('has %s', (image) => {
    expect(project.has(`${ANDROID}/res/${image}`)).toBe(true);
  });
});

describe('the generated iOS project', () => {
  const infoPlist = () => project.read(`${IOS}/Info.plist`).replace(/>\s+</g, '><');

  test('has no entitlement, permission prompt or background mode', () => {
    expect(project.read(`${IOS}/EnvironmentExamQuiz.entitlements`)).not.toContain('<key>');
    expect(infoPlist()).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  test.each([
    ['GADApplicationIdentifier', '<string>ca-app-pub-3940256099942544~1458002511</string>'],
    ['GADDelayAppMeasurementInit', '<true/>'],
    ['UIUserInterfaceStyle', '<string>Automatic</string>'],
    ['UIApplicationSceneManifest', '<dict>'],
  ])('sets %s', (key, value) => {
    expect(infoPlist()).toContain(`<key>${key}</key>${value}`);
  });

  test('stays upright', () => {
    expect(infoPlist()).toContain('UIInterfaceOrientationPortrait');
    expect(infoPlist()).not.toContain('UIInterfaceOrientationLandscape');
  });

  test('is named in Japanese on a Japanese device and in English otherwise', () => {
    expect(project.read(`${IOS}/Supporting/ja.lproj/InfoPlist.strings`)).toContain(
      'CFBundleDisplayName = "環境検定クイズ";',
    );
    expect(infoPlist()).toContain('CFBundleDisplayName</key><string>Environment Exam Quiz<');
  });

  test.each([
    'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'SplashScreenLogo.imageset/image@3x.png',
  ])('has %s', (image) => {
    expect(project.has(`${IOS}/Images.xcassets/${image}`)).toBe(true);
  });
});
