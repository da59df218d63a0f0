import { STATE_NAMES, visitState } from './states/visitState';
import { setSafeAreaInsets } from './support/device';
import { test } from './support/test';

const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
];

for (const { viewport, insets } of DEVICES) {
  const size = `${viewport.width}x${viewport.height}`;

  test.describe(size, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const stateName of STATE_NAMES) {
      test(stateName, async ({ page }) => {
        await setSafeAreaInsets(page, insets);
        await visitState(page, stateName, (theme) =>
          page.screenshot({ path: `build/screenshots/${size}/${stateName}.${theme}.png` }),
        );
      });
    }
  });
}
