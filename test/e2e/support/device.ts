import type { Page } from '@playwright/test';

export async function setSafeAreaInsets(page: Page, insets: { top: number; bottom: number }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

type Outcome = 'reject' | 'hang' | { resolve: unknown };

/** Replaces a method of the preview's services, named as in "storage.setItem". */
export async function stubService(page: Page, methodPath: string, outcome: Outcome) {
  await page.evaluate(
    ({ path: [serviceName, methodName], outcome }) => {
      globalThis.previewServices[serviceName][methodName] = () => {
        if (outcome === 'reject')
          return Promise.reject(new Error(`${methodName} was stubbed to reject`));
        return outcome === 'hang' ? new Promise(() => {}) : Promise.resolve(outcome.resolve);
      };
    },
    { path: methodPath.split('.'), outcome },
  );
}

/** Requires the sample preview, whose storage is a FakeStorage. */
export async function rejectWrites(page: Page, keyPrefix: string) {
  await page.evaluate(
    (prefix) => globalThis.previewServices.storage.rejectWrites(prefix),
    keyPrefix,
  );
}
