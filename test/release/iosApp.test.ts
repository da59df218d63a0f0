import { readPlist, readText } from './support/generatedFiles';
import { readReleaseBuildSettings } from './support/xcodeProject';

const buildSettings = readReleaseBuildSettings('Skimdrop');
const infoPlist = readPlist('ios/Skimdrop/Info.plist');
const privacyManifest = readPlist('ios/Skimdrop/PrivacyInfo.xcprivacy');

test('the bundle identifier is app.skimdrop', () => {
  expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.skimdrop');
});

test('the display name is Skimdrop', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('Skimdrop');
});

test('the deployment target is iOS 16.4', () => {
  expect(buildSettings.IPHONEOS_DEPLOYMENT_TARGET).toBe('16.4');
});

test('a release build writes a source map, which strips the bytecode', () => {
  expect(buildSettings.SOURCEMAP_FILE).toBe('"$(PROJECT_DIR)/main.jsbundle.map"');
});

test('the app supports iPhone and iPad', () => {
  expect(buildSettings.TARGETED_DEVICE_FAMILY).toBe('"1,2"');
});

test('the app is portrait on iPhone', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
});

test('the app opens skimdrop:// links', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('skimdrop');
});

test('the app can follow the system theme', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('the root view is dark', () => {
  expect(infoPlist.RCTRootViewBackgroundColor).toBe(0xff111113);
});

test('the splash screen is dark', () => {
  const { colors } = JSON.parse(
    readText('ios/Skimdrop/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
  );

  const { red, green, blue } = colors[0].color.components;
  expect([red, green, blue].map((value) => Math.round(value * 255))).toEqual([0x11, 0x11, 0x13]);
});

test('recipes are included in the device backup', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('the App Group is the only entitlement', () => {
  expect(readPlist('ios/Skimdrop/Skimdrop.entitlements')).toEqual({
    'com.apple.security.application-groups': ['group.app.skimdrop'],
  });
});

test('only the camera and the photo library have permission texts', () => {
  const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(entries)).toEqual({
    NSCameraUsageDescription:
      'Skimdrop uses the camera to take photos of your models for your recipes.',
    NSPhotoLibraryUsageDescription: 'Skimdrop adds the photos you choose to your recipes.',
  });
});

test('the privacy manifest declares no tracking and no data collection', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});

test('the privacy manifest gives reasons for app and App Group UserDefaults', () => {
  expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
    NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
  });
});
