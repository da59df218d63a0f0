import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, failing on any uncaught error, console error or console warning. */
export const test = base.extend<{ failOnBrowserErrors: void }>({
  failOnBrowserErrors: [
    async ({ context }, runTest) => {
      const messages: string[] = [];
      context.on('weberror', (webError) => messages.push(`uncaught: ${webError.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error' || message.type() === 'warning') {
          messages.push(`console ${message.type()}: ${message.text()} (${message.location().url})`);
        }
      });

      await runTest();

      expect(messages, 'browser errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
