import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';

const PROJECT_FILES = ['app.config.ts', 'package.json', 'assets', 'modules'];

const RELEASE_SETTINGS = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.dinfa.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_SERVICES_JSON_PATH: './google-services.json',
  GOOGLE_SERVICES_PLIST_PATH: './GoogleService-Info.plist',
};

/** docs/release.md says what each permission is for. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];
const EXPECTED_IOS_PERMISSIONS = ['Camera', 'LocationWhenInUse', 'PhotoLibrary'];

const expoModulesSchema = z.object({
  modules: z.array(
    z.object({ projects: z.array(z.object({ sourceDir: z.string() })).default([]) }),
  ),
});
const nativeModulesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});

const projectDirectory = mkdtempSync(join(tmpdir(), 'dinfa-prebuild-'));

function runExpoTool(tool: 'cli' | 'autolinking', ...toolArguments: string[]): string {
  return execFileSync('node', [resolve('node_modules/expo/bin', tool), ...toolArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...RELEASE_SETTINGS, CI: '1' },
    encoding: 'utf8',
  });
}

function runAutolinking(command: string, platform: string): string {
  return runExpoTool('autolinking', command, '--platform', platform, '--json');
}

function readProjectFile(path: string): string {
  return readFileSync(resolve(projectDirectory, path), 'utf8');
}

function listCaptures(text: string, pattern: RegExp): Set<string | undefined> {
  return new Set(Array.from(text.matchAll(pattern), (match) => match[1]));
}

function generateProjects(): void {
  for (const name of PROJECT_FILES) {
    cpSync(join('mobile', name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  writeFileSync(join(projectDirectory, RELEASE_SETTINGS.GOOGLE_SERVICES_JSON_PATH), '{}');
  writeFileSync(
    join(projectDirectory, RELEASE_SETTINGS.GOOGLE_SERVICES_PLIST_PATH),
    '<plist><dict/></plist>',
  );
  runExpoTool('cli', 'prebuild', '--no-install', '--platform', 'all');
}

/** Gradle merges each library's manifest into the app's, so their permissions count too. */
function listAndroidPermissions(): Set<string | undefined> {
  const { modules } = expoModulesSchema.parse(JSON.parse(runAutolinking('resolve', 'android')));
  const { dependencies } = nativeModulesSchema.parse(
    JSON.parse(runAutolinking('react-native-config', 'android')),
  );
  const sourceDirectories = [
    join(projectDirectory, 'android/app'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ root }) => join(root, 'android')),
  ];
  const manifests = sourceDirectories
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(readProjectFile)
    .join('\n');
  const declared = listCaptures(manifests, /<uses-permission[^>]*android:name="([^"]+)"/g);
  const removed = listCaptures(manifests, /android:name="([^"]+)" tools:node="remove"/g);
  return new Set([...declared].filter((permission) => !removed.has(permission)));
}

function checkAndroidProject(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(listAndroidPermissions(), new Set(EXPECTED_ANDROID_PERMISSIONS));
  assert.match(manifest, /geo\.API_KEY" android:value="android-maps-key"/);
  assert.match(manifest, /<data android:scheme="dinfa"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_/);
  assert.match(manifest, /@drawable\/notification_icon/);
  assert.match(readProjectFile('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  assert.match(runAutolinking('resolve', 'android'), /"app\.dinfa\.billing\.StoreBillingModule"/);
}

function checkIosProject(): void {
  const infoPlist = readProjectFile('ios/Dinfa/Info.plist');
  const permissionPattern = /NS(\w+)UsageDescription/g;
  // A build phase of expo-dev-launcher removes its LocalNetwork text from a release.
  assert.deepEqual(
    listCaptures(infoPlist, permissionPattern),
    new Set([...EXPECTED_IOS_PERMISSIONS, 'LocalNetwork']),
  );
  for (const language of ['en', 'th']) {
    const texts = readProjectFile(`ios/Dinfa/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listCaptures(texts, permissionPattern), new Set(EXPECTED_IOS_PERMISSIONS));
  }
  assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>dinfa</);
  const appDelegate = readProjectFile('ios/Dinfa/AppDelegate.swift');
  assert.match(appDelegate, /GMSServices\.provideAPIKey\("ios-maps-key"\)/);
  assert.match(appDelegate, /FirebaseApp\.configure\(\)/);
  assert.match(readProjectFile('ios/Podfile'), /pod 'react-native-maps\/Google'/);
  assert.match(runAutolinking('resolve', 'apple'), /"StoreBillingModule"/);
}

try {
  generateProjects();
  checkAndroidProject();
  checkIosProject();
  console.log(
    'android, ios: permissions, Maps keys, URL scheme and billing module are as expected',
  );
} finally {
  rmSync(projectDirectory, { recursive: true });
}
