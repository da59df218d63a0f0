import { existsSync, readdirSync } from 'node:fs';

import { getGeneratedPath, readAndroidManifest, readXml } from './support/generatedFiles';

async function readProviderAttributes(resourceName) {
  const provider = await readXml(`android/app/src/main/res/xml/widgetprovider_${resourceName}.xml`);
  return provider['appwidget-provider'].$;
}

describe.each([
  { name: 'SmallMix', resourceName: 'smallmix', label: 'Last mix', columnCount: '2' },
  { name: 'MediumMix', resourceName: 'mediummix', label: 'Last mix, wide', columnCount: '4' },
])('$name', ({ name, resourceName, label, columnCount }) => {
  test('has a labeled receiver', async () => {
    const manifest = await readAndroidManifest('main');

    expect(manifest.application[0].receiver.map(({ $ }) => $)).toContainEqual({
      'android:name': `.widget.${name}`,
      'android:label': label,
      'android:exported': 'false',
    });
  });

  test(`occupies ${columnCount} x 2 cells`, async () => {
    expect(await readProviderAttributes(resourceName)).toMatchObject({
      'android:targetCellWidth': columnCount,
      'android:targetCellHeight': '2',
    });
  });

  test('resizes in both directions', async () => {
    const attributes = await readProviderAttributes(resourceName);

    expect(attributes['android:resizeMode']).toBe('horizontal|vertical');
  });

  test('has a description', async () => {
    const attributes = await readProviderAttributes(resourceName);

    expect(attributes['android:description']).toBe(`@string/widget_${resourceName}_description`);
  });

  test('has a preview image', () => {
    const imagePath = `android/app/src/main/res/drawable/${resourceName}_preview.png`;

    expect(existsSync(getGeneratedPath(imagePath))).toBe(true);
  });
});

test('the widget fonts are bundled as Android assets', () => {
  const fileNames = readdirSync(getGeneratedPath('android/app/src/main/assets/fonts')).sort();

  expect(fileNames).toEqual(['Poppins_500Medium.ttf', 'Poppins_600SemiBold.ttf']);
});
