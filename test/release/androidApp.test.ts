import { readAndroidManifest, readText, readXml } from './support/generatedFiles';

async function readMainActivity() {
  const manifest = await readAndroidManifest('main');
  return manifest.application[0].activity.find(({ $ }) => $['android:name'] === '.MainActivity');
}

test('the application ID is app.skimdrop', () => {
  expect(readText('android/app/build.gradle')).toContain("applicationId 'app.skimdrop'");
});

test('the launcher name is Skimdrop', async () => {
  const { resources } = await readXml('android/app/src/main/res/values/strings.xml');

  expect(resources.string).toContainEqual({ $: { name: 'app_name' }, _: 'Skimdrop' });
});

test('the main activity opens skimdrop:// links', async () => {
  const activity = await readMainActivity();

  expect(activity['intent-filter'].flatMap((filter) => filter.data ?? [])).toEqual([
    { $: { 'android:scheme': 'skimdrop' } },
  ]);
});

test('the main activity is portrait', async () => {
  const activity = await readMainActivity();

  expect(activity.$['android:screenOrientation']).toBe('portrait');
});

test('cloud backup is off', async () => {
  const manifest = await readAndroidManifest('main');

  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the database cap is 1024 MB', () => {
  expect(readText('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
});

test('the app can follow the system theme', async () => {
  const { resources } = await readXml('android/app/src/main/res/values/strings.xml');

  const style = resources.string.find(({ $ }) => $.name === 'expo_system_ui_user_interface_style');
  expect(style._).toBe('automatic');
});

test.each(['activityBackground', 'iconBackground', 'splashscreen_background'])(
  'the %s color is dark',
  async (name) => {
    const { resources } = await readXml('android/app/src/main/res/values/colors.xml');

    expect(resources.color).toContainEqual({ $: { name }, _: '#111113' });
  },
);

test.each(['background', 'foreground', 'monochrome'])(
  'the adaptive icon has a %s layer',
  async (layer) => {
    const icon = await readXml('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(icon['adaptive-icon'][layer]).toHaveLength(1);
  },
);

describe('MainActivity', () => {
  const readSource = () => readText('android/app/src/main/java/app/skimdrop/MainActivity.kt');

  test('keeps a link that arrives before React Native has started', () => {
    expect(readSource().match(/fun onNewIntent\([^}]*\}/g)).toEqual([
      expect.stringContaining('setIntent(intent)'),
    ]);
  });

  test('clears its original link when it is recreated', () => {
    expect(readSource()).toMatch(
      /fun onCreate\([^}]*savedInstanceState != null[^}]*intent\.setData\(null\)/,
    );
  });
});
