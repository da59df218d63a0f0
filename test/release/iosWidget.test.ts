import { readPlist, readText } from './support/generatedFiles';
import { readReleaseBuildSettings } from './support/xcodeProject';

const buildSettings = readReleaseBuildSettings('SkimdropWidget');
const privacyManifest = readPlist('targets/widget/PrivacyInfo.xcprivacy');

test('the app embeds the widget extension', () => {
  expect(readText('ios/Skimdrop.xcodeproj/project.pbxproj')).toContain(
    'SkimdropWidget.appex in Embed Foundation Extensions',
  );
});

test('the bundle identifier is app.skimdrop.widget', () => {
  expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.skimdrop.widget');
});

test('the deployment target is iOS 16.4', () => {
  expect(buildSettings.IPHONEOS_DEPLOYMENT_TARGET).toBe('16.4');
});

test('the App Group is the only entitlement', () => {
  expect(readPlist(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`)).toEqual({
    'com.apple.security.application-groups': ['group.app.skimdrop'],
  });
});

test('the privacy manifest declares no tracking and no data collection', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('the privacy manifest gives the reason for App Group UserDefaults', () => {
  expect(privacyManifest.NSPrivacyAccessedAPITypes).toEqual([
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
    },
  ]);
});
