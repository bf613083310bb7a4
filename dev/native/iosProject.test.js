import { spawnSync } from 'node:child_process';
import fs from 'node:fs';

import { parse, parseOpenStep } from 'plist';

import { version } from '../../package.json';

const readSource = filePath => fs.readFileSync(`ios/${filePath}`, 'utf8');
const info = parse(readSource('ThirdHalf/Info.plist'));
const entitlements = parse(readSource('ThirdHalf/ThirdHalf.entitlements'));
const privacyManifest = parse(readSource('ThirdHalf/PrivacyInfo.xcprivacy'));
const { objects } = parseOpenStep(readSource('ThirdHalf.xcodeproj/project.pbxproj'));
const fontNames = fs.readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));

const listObjects = type => Object.values(objects).filter(({ isa }) => isa === type);

function listBuildFiles(phaseType) {
  const [phase] = listObjects(phaseType);
  return phase.files.map(id => objects[objects[id].fileRef]);
}

it.each(['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'])('has each file of %s', phaseType => {
  expect(listBuildFiles(phaseType).filter(({ path }) => !fs.existsSync(`ios/${path}`))).toEqual([]);
});

it('bundles the fonts, the launch screen and the privacy manifest', () => {
  expect(listBuildFiles('PBXResourcesBuildPhase').map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      ...fontNames,
      `${info.UILaunchStoryboardName}.storyboard`,
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

it('registers each font', () => {
  expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf', ...fontNames]);
});

it('has the version of package.json in both configurations', () => {
  const versions = listObjects('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings.MARKETING_VERSION ?? [],
  );

  expect(versions).toEqual([version, version]);
});

it.each([
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('has a sentence for %s', key => {
  expect(info[key]).toMatch(/^[A-Z].+\.$/);
});

it('handles the custom scheme and the Google redirect', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['thirdhalf', 'app.thirdhalf']);
});

it('is entitled to Sign in with Apple and universal links only', () => {
  expect(Object.keys(entitlements)).toEqual([
    'com.apple.developer.applesignin',
    'com.apple.developer.associated-domains',
  ]);
});

it('declares the collected data as linked to the account and not used for tracking', () => {
  const declarations = privacyManifest.NSPrivacyCollectedDataTypes.map(
    dataType =>
      `linked=${dataType.NSPrivacyCollectedDataTypeLinked} tracking=${dataType.NSPrivacyCollectedDataTypeTracking}`,
  );

  expect([...new Set(declarations)]).toEqual(['linked=true tracking=false']);
});

it.each([
  ['Debug', 'http://192.168.1.20:8000', '', 0],
  ['Release', 'https://example.com', 'example.com', 0],
  ['Release', 'http://example.com', 'example.com', 1],
  ['Release', 'https://example.com', '', 1],
])(
  'the %s check of %s and link host "%s" exits with %i',
  (configuration, apiBaseUrl, linkHost, expectedStatus) => {
    const env = { CONFIGURATION: configuration, API_BASE_URL: apiBaseUrl, LINK_HOST: linkHost };

    expect(spawnSync('ios/check-release-configuration.sh', { env }).status).toBe(expectedStatus);
  },
);
