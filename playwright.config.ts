import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const previewUrl = process.env.PREVIEW_URL || undefined;

const staticPreviewServer = {
  command: 'npm run build:preview && npm run serve:preview',
  // The server takes a free port. Playwright exports this named group as its default baseURL.
  wait: { stdout: /(?<playwright_test_base_url>http:\/\/127\.0\.0\.1:\d+)/ },
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: 'build/e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: previewUrl,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  webServer: previewUrl ? undefined : staticPreviewServer,
});
