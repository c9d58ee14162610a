import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync, symlinkSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {name} from '../../app.json';
import {
  elements,
  filesIn,
  folderWith,
  inRepository,
  libraries,
  read,
} from './files';

const APP = 'ios/Zhenhao';
const PROJECT = 'ios/Zhenhao.xcodeproj/project.pbxproj';
const info = plist.parse(read(APP, 'Info.plist'));
const {objects} = xcode.project(inRepository(PROJECT)).parseSync().hash.project;
const all = kind => Object.values(objects[kind]).filter(object => object.isa);

test('the Xcode project names only objects and files that exist', () => {
  const ids = Object.values(objects).flatMap(Object.keys);
  expect(ids).toEqual(
    expect.arrayContaining(read(PROJECT).match(/\b[0-9A-F]{24}\b/g)),
  );
  const ownFiles = all('PBXFileReference')
    .filter(
      file => file.sourceTree === '"<group>"' && !file.path.includes('Pods'),
    )
    .map(file => file.path.replaceAll('"', ''));
  expect(ownFiles).toContain('Zhenhao/zh-Hant.lproj/InfoPlist.strings');
  expect(
    ownFiles.filter(file => !existsSync(inRepository('ios', file))),
  ).toEqual([]);
});

test('the app holds its translations, privacy manifest and map', () => {
  const [resources] = all('PBXResourcesBuildPhase');
  expect(resources.files.map(file => file.comment.split(' ')[0])).toEqual(
    expect.arrayContaining(['InfoPlist.strings', 'PrivacyInfo.xcprivacy']),
  );
  const scripts = all('PBXNativeTarget')[0].buildPhases.map(
    phase => objects.PBXShellScriptBuildPhase[phase.value]?.shellScript,
  );
  expect(scripts).toContainEqual(expect.stringContaining('prepare-app.sh'));
  expect(read(APP, 'AppDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test('debug and release have the id and may sign in with Apple', () => {
  const expected = {
    PRODUCT_BUNDLE_IDENTIFIER: 'tw.zhenhao.app',
    CODE_SIGN_ENTITLEMENTS: 'Zhenhao/Zhenhao.entitlements',
  };
  const settings = all('XCBuildConfiguration').map(each => each.buildSettings);
  expect(settings.filter(each => each.INFOPLIST_FILE)).toMatchObject([
    expected,
    expected,
  ]);
  expect(plist.parse(read(APP, 'Zhenhao.entitlements'))).toEqual({
    'com.apple.developer.applesignin': ['Default'],
  });
});

test('only HTTPS is allowed', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('deep links, LINE and Google each have their URL scheme', () => {
  expect(
    info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes),
  ).toEqual([
    'zhenhao',
    'line3rdp.$(PRODUCT_BUNDLE_IDENTIFIER)',
    '$(GOOGLE_IOS_URL_SCHEME:default=zhenhao)',
  ]);
  expect(info.LSApplicationQueriesSchemes).toEqual(['lineauth2', 'tel']);
});

test.each([
  ['en', 'Zhenhao', /your position/],
  ['zh-Hant', '診好找', /您的位置/],
])(
  'in %s the app is %s, and says why it asks for location and nothing else',
  (language, displayName, reason) => {
    const lines = read(APP, `${language}.lproj/InfoPlist.strings`).matchAll(
      /^"(.+)" = "(.+)";$/gm,
    );
    expect(Object.fromEntries([...lines].map(line => line.slice(1)))).toEqual({
      CFBundleDisplayName: displayName,
      NSLocationWhenInUseUsageDescription: expect.stringMatching(reason),
    });
    expect(
      Object.keys(info).filter(key =>
        /UsageDescription|BackgroundModes/.test(key),
      ),
    ).toEqual(['NSLocationWhenInUseUsageDescription']);
  },
);

test('the privacy manifest owns up to health data and tracks nobody', () => {
  const manifest = plist.parse(read(APP, 'PrivacyInfo.xcprivacy'));
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth',
      NSPrivacyCollectedDataTypeLinked: true,
    }),
  );
});

test('the icon is 1024 pixels square and opaque, as the App Store demands', () => {
  const header = readFileSync(
    inRepository(APP, 'Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );
  const RGB_WITHOUT_ALPHA = 2;
  expect([
    header.readUInt32BE(16),
    header.readUInt32BE(20),
    header[25],
  ]).toEqual([1024, 1024, RGB_WITHOUT_ALPHA]);
});

test('the launch screen shows the logo on a colour that has a dark form', () => {
  const asset = folder =>
    JSON.parse(read(APP, 'Images.xcassets', folder, 'Contents.json'));
  const [{image}] = elements(`${APP}/LaunchScreen.storyboard`, 'imageView');
  const [background] = elements(`${APP}/LaunchScreen.storyboard`, 'color');
  expect(asset(`${image}.imageset`).images).toMatchObject([
    {filename: 'Logo.svg'},
  ]);
  expect(
    asset(`${background.name}.colorset`).colors[1].appearances,
  ).toMatchObject([{value: 'dark'}]);
});

test("the scheme hands Info.plist the phone's settings, not the server's", () => {
  const [action] = elements(
    'ios/Zhenhao.xcodeproj/xcshareddata/xcschemes/Zhenhao.xcscheme',
    'ActionContent',
  );
  expect(action.scriptText).toMatch(
    /if \[ -f "\$ENVFILE" \].*BuildXCConfig\.rb/s,
  );
  expect(read('ios/Config.xcconfig')).toMatch(/^ENVFILE = \.env\.phone$/m);
});

test('each class that a library names as a module provider can provide one', () => {
  const providers = libraries.flatMap(library => {
    const {codegenConfig} = JSON.parse(read(library, 'package.json'));
    return Object.values(codegenConfig?.ios?.modulesProvider ?? {}).flatMap(
      provider => filesIn(library, new RegExp(`\\b${provider}\\.mm$`)),
    );
  });
  expect(providers).toContainEqual(
    expect.stringContaining('RNDatePickerManager'),
  );
  expect(
    providers.filter(file => !read(file).includes('getTurboModule:')),
  ).toEqual([]);
});

describe("the release's build phase", () => {
  function prepareApp(files) {
    const root = folderWith({
      '.env.phone': 'API_URL=https://api.example.test',
      'ios/build/Zhenhao.app/map/stale.js': '',
      ...files,
    });
    for (const folder of ['node_modules', 'scripts']) {
      symlinkSync(inRepository(folder), path.join(root, folder));
    }
    const result = spawnSync(inRepository('ios/prepare-app.sh'), {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        NODE_BINARY: process.execPath,
        CONFIGURATION: 'Release',
        ENVFILE: '.env.phone',
        SRCROOT: path.join(root, 'ios'),
        TARGET_BUILD_DIR: path.join(root, 'ios/build'),
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Zhenhao.app',
      },
    });
    return {...result, map: path.join(root, 'ios/build/Zhenhao.app/map')};
  }

  test('replaces the map in the app', () => {
    const {status, map} = prepareApp({'map/dist/map/index.html': 'page'});
    expect(status).toBe(0);
    expect(filesIn(map, /./)).toEqual([path.join(map, 'index.html')]);
  });

  test('fails with one plain message without the map', () => {
    expect(prepareApp({})).toMatchObject({
      status: 1,
      stderr: 'error: The map is not built. Run `npm run map` first.\n',
    });
  });
});
