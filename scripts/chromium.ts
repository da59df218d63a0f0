import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : COMMAND_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `Chromium not found (tried ${candidates.join(', ')}). ` +
      'Install it on PATH, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}

/** Playwright launch options for the system's Chromium. Throws if there is none. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
