/** What the generated iOS and Android projects declare. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PLAN_FILE } from '@/config/storage.config';
import { imageSize } from '@/core/formats/imageSize';
import { BACKUP_FOLDER } from '@/services/backup/LocalBackupStore';

import appConfig from '../../app.config';
import { dependencies } from '../../package.json';

const ROOT = path.resolve(__dirname, '../..');
const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
const config = JSON.parse(execFileSync(process.execPath, command, { cwd: ROOT, encoding: 'utf8' }));
const { infoPlist, entitlements, supportsTablet } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

/** A build merges these in. A library with two manifests uses the newer. */
function permissionsOfLibrary(name: string) {
  const file = ['AndroidManifestNew.xml', 'AndroidManifest.xml']
    .map((own) => path.join(ROOT, 'node_modules', name, 'android/src/main', own))
    .find(existsSync);
  return (file && readFileSync(file, 'utf8').match(/android\.permission\.\w+/g)) ?? [];
}

test('tablets are supported, in both orientations and in split view', () => {
  const turns = ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map((name) => `UIInterfaceOrientation${name}`);
  expect(supportsTablet).toBe(true);
  expect(infoPlist).toMatchObject({
    UIRequiresFullScreen: false,
    UISupportedInterfaceOrientations: expect.arrayContaining(turns),
    'UISupportedInterfaceOrientations~ipad': expect.arrayContaining(turns),
  });
  expect(application.activity[0].$).toMatchObject({
    'android:screenOrientation': 'unspecified',
    'android:configChanges': expect.stringMatching(/orientation.*screenSize/),
  });
});

test('the layout is never mirrored', () => {
  expect(application.$['android:supportsRtl']).toBe('false');
  expect(infoPlist.CFBundleLocalizations).toBeUndefined();
});

test('iOS is asked only for Bluetooth and a chosen photo, and is told why', () => {
  const requests = Object.entries(infoPlist).filter(([key]) => /UsageDescription|BackgroundModes/.test(key));
  expect(Object.fromEntries(requests)).toEqual({
    NSBluetoothAlwaysUsageDescription: expect.stringMatching(/^Floor Plan .* laser meter\.$/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Floor Plan .* trace\.$/),
    // expo-dev-client takes its own out of a release build.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
  });
  expect(entitlements).toEqual({});
});

test('Android is asked only for what the app uses, and for location only where Bluetooth needs it', () => {
  const own = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([
    ...own.map((entry) => entry['android:name']),
    ...Object.keys(dependencies).flatMap(permissionsOfLibrary),
  ]);
  own.filter((entry) => entry['tools:node'] === 'remove').forEach((entry) => asked.delete(entry['android:name']));
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(own.find((entry) => entry['android:name'].endsWith('SCAN'))['android:usesPermissionFlags']).toBe(
    'neverForLocation',
  );
  expect(manifest['uses-permission-sdk-23'].map(({ $ }) => [$['android:name'], $['android:maxSdkVersion']])).toEqual([
    ['android.permission.ACCESS_COARSE_LOCATION', '30'],
    ['android.permission.ACCESS_FINE_LOCATION', '30'],
  ]);
});

test('the icons and the splash are 1024 px square, and the App Store icon is opaque', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const pictures = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image].map((file) =>
    readFileSync(path.join(ROOT, file)),
  );
  pictures.forEach((bytes) => expect(imageSize(bytes)).toMatchObject({ width: 1024, height: 1024 }));
  const [colourTypeAt, rgb] = [25, 2];
  expect(pictures[0][colourTypeAt]).toBe(rgb);
});

test('iOS starts the app in a scene', () => {
  const [scene] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
});

test('both systems offer the app for plan files, PDFs and pictures', () => {
  const [planType] = infoPlist.UTExportedTypeDeclarations;
  expect(planType.UTTypeTagSpecification['public.filename-extension']).toEqual([PLAN_FILE.extension]);
  expect(infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual(
    expect.arrayContaining([planType.UTTypeIdentifier, 'com.adobe.pdf', 'public.image']),
  );
  const opened = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
  expect(opened.map(({ $ }) => $['android:mimeType'])).toEqual(
    expect.arrayContaining([PLAN_FILE.mimeType, 'application/pdf', 'image/*']),
  );
});

test("Android's system backup leaves out the app's own backups", async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'android-'));
  await appConfig({ config: {} }).mods.android.dangerous({ modRequest: { platformProjectRoot }, modResults: {} });
  for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    const rules = path.join(platformProjectRoot, 'app/src/main/res', `${application.$[attribute].slice(1)}.xml`);
    expect(readFileSync(rules, 'utf8')).toContain(`<exclude domain="file" path="${BACKUP_FOLDER}/"/>`);
  }
  rmSync(platformProjectRoot, { recursive: true });
});
