import {existsSync} from 'node:fs';
import path from 'node:path';
import {name} from '../../app.json';
import {elements, filesIn, inRepository, libraries, read} from './files';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const [application] = elements(MANIFEST, 'application');
const gradle = read('android/app/build.gradle');

test("with its libraries' manifests merged in, the app holds only the permissions it uses", () => {
  const declared = libraries
    .flatMap(library =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map(file =>
        inRepository(library, 'android/src/main', file),
      ),
    )
    .filter(file => existsSync(file))
    .concat(MANIFEST)
    .flatMap(file => elements(file, 'uses-permission'));
  const merged = new Set();
  for (const permission of declared) {
    const short = permission['android:name'].replace('android.permission.', '');
    merged[permission['tools:node'] === 'remove' ? 'delete' : 'add'](short);
  }
  expect([...merged].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('every XML file parses, and every resource that one names exists', () => {
  const files = filesIn(MAIN, /\.xml$/);
  const defined = files.flatMap(file => {
    const folder = path.basename(path.dirname(file));
    return folder === 'values'
      ? ['color', 'string', 'style'].flatMap(type =>
          elements(file, type).map(resource => `@${type}/${resource.name}`),
        )
      : `@${folder.split('-')[0]}/${path.basename(file, '.xml')}`;
  });
  const named = files
    .flatMap(file => elements(file, '*').flatMap(Object.values))
    // AppCompat supplies those that start with abc_.
    .filter(value => /^@\w+\/(?!abc_)\w+$/.test(value));
  expect(named).toContain('@mipmap/ic_launcher');
  expect(defined).toEqual(expect.arrayContaining(named));
});

test('the name follows the language', () => {
  const nameIn = folder =>
    elements(`${MAIN}/res/${folder}/strings.xml`, 'string')[0].text;
  expect(['values', 'values-b+zh+Hant'].map(nameIn)).toEqual([
    'Zhenhao',
    '診好找',
  ]);
});

test("plain HTTP is left to React Native's plugin, which allows it only in debug builds", () => {
  expect(application['android:usesCleartextTraffic']).toBe(
    '${usesCleartextTraffic}',
  );
  expect(application['android:networkSecurityConfig']).toBeUndefined();
  expect(gradle).not.toContain('usesCleartextTraffic');
});

test('a release is never signed with the debug key', () => {
  expect(gradle.match(/signingConfig\b.*/g)).toEqual([
    'signingConfig = signingConfigs.findByName("release")',
  ]);
  expect(gradle).not.toContain('debug.keystore');
});

test('nothing goes into a backup or to another phone', () => {
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'tools:replace': 'android:allowBackup',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const everything = ['root', 'file', 'database', 'sharedpref', 'external'];
  const excluded = elements(
    `${MAIN}/res/xml/data_extraction_rules.xml`,
    'exclude',
  );
  expect(excluded.map(rule => rule.domain)).toEqual([
    ...everything,
    ...everything,
  ]);
});

test('one activity shows the registered app, takes deep links and makes room for the keyboard', () => {
  expect(elements(MANIFEST, 'activity')).toMatchObject([
    {
      'android:launchMode': 'singleTask',
      'android:windowSoftInputMode': 'adjustResize',
    },
  ]);
  expect(elements(MANIFEST, 'data')).toMatchObject([
    {'android:scheme': 'zhenhao'},
  ]);
  expect(gradle).toContain('applicationId "tw.zhenhao.app"');
  expect(read(MAIN, 'java/tw/zhenhao/app/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${name}"`,
  );
});

test("Gradle reads the phone's settings, not the server's, and has them checked", () => {
  expect(gradle).toMatch(
    /defaultEnvFile = .*"\.env\.phone"\napply from: .*dotenv\.gradle/,
  );
  expect(gradle).toContain(
    '"scripts/checkPhoneInputs.ts", project.defaultEnvFile',
  );
});
