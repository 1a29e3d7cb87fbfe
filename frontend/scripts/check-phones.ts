// Checks what can be checked with no phone SDK: the native projects that Expo generates, and the two bundles.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import PERMISSIONS from '../config/permissions.json';
import { FRONTEND, runExpo } from './run-expo';

const SETTINGS = {
  APP_ID: 'ca.example.carpool',
  EXPO_PUBLIC_API_URL: 'https://carpool.example',
  GOOGLE_MAPS_KEY: 'maps-key',
};
const CONFIG_FILES = ['app.config.ts', 'package.json', 'react-native.config.js', 'assets', 'config'];
/** The console's own folder, with its texts, and its contracts and refusals in the domain. */
const CONSOLE_SOURCE = /src\/(console\/|\w+\/console-)/;
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

/** The texts that each generated file must hold. */
type Expectations = Record<string, string[]>;

const ALWAYS: Expectations = {
  [MANIFEST]: [
    'maps-key',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
    'android:scheme="carpool"',
    'android:host="carpool.example"',
  ],
  'ios/Carpool/Info.plist': [
    ...Object.values(PERMISSIONS.en),
    '<string>location</string>',
    '<string>carpool</string>',
    'maps-key',
  ],
  'ios/Carpool/Carpool.entitlements': ['applinks:carpool.example'],
  'ios/Carpool/Supporting/fr.lproj/InfoPlist.strings': Object.values(PERMISSIONS.fr),
};
const WITH_FIREBASE: Expectations = {
  'android/app/build.gradle': ['com.google.firebase.crashlytics'],
  'ios/Podfile': ['$RNFirebaseDisableSPM = true'],
  'ios/Podfile.properties.json': ['"ios.useFrameworks": "static"'],
};

function checkPrebuild(project: string, expectations: Expectations): void {
  runExpo(
    ['prebuild', '--no-install', '--clean', '--template', require.resolve('expo/template.tgz')],
    { ...SETTINGS, EXPO_NO_GIT_STATUS: '1' },
    project,
  );
  for (const [file, texts] of Object.entries(expectations)) {
    const content = readFileSync(path.join(project, file), 'utf8');
    for (const text of texts) assert(content.includes(text), `${file} lacks ${text}`);
  }
}

function checkNativeProjects(folder: string): void {
  const project = path.join(folder, 'frontend');
  for (const file of CONFIG_FILES) cpSync(path.join(FRONTEND, file), path.join(project, file), { recursive: true });
  symlinkSync(path.join(FRONTEND, '../node_modules'), path.join(folder, 'node_modules'), 'junction');
  checkPrebuild(project, ALWAYS);

  writeFileSync(path.join(project, 'google-services.json'), '{}');
  writeFileSync(path.join(project, 'GoogleService-Info.plist'), '<plist version="1.0"><dict/></plist>');
  checkPrebuild(project, { ...ALWAYS, ...WITH_FIREBASE });
}

function checkBundles(): void {
  const output = path.join(FRONTEND, 'dist/phones');
  // Hermes's compiler ships for x64 only on Linux.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    output,
    ...bytecode,
  ]);
  const maps = readdirSync(output, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.map'));
  assert.equal(maps.length, 2, 'There must be one bundle for each platform');
  for (const map of maps) {
    const { sources } = JSON.parse(readFileSync(path.join(output, map), 'utf8')) as { sources: string[] };
    assert(
      sources.some((source) => source.includes('src/pages/')),
      `${map} lists none of the app's pages`,
    );
    assert(
      sources.some((source) => source.includes('src/contracts/')),
      `${map} lists none of the domain's contracts`,
    );
    assert.deepEqual(
      sources.filter((source) => CONSOLE_SOURCE.test(source)),
      [],
      `${map} holds console code`,
    );
  }
}

const folder = mkdtempSync(path.join(tmpdir(), 'carpool-phones-'));
try {
  checkNativeProjects(folder);
} finally {
  rmSync(folder, { recursive: true });
}
checkBundles();
console.log('The iOS and Android projects and bundles are in order.');
