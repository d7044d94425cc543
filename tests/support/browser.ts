import {
  test as base,
  type BrowserContextOptions,
  expect,
  type FileChooser,
  type Page,
} from '@playwright/test';

import type { Account } from '@/dev/accounts';

import { backend, emptyDatabase, freshId } from './backend';
import { stayClearOfMidnight } from './midnight';

/** Opens the app in a browser context of its own: signed in as `person`, or signed out if null. */
type OpenApp = (person: Account | null, options?: BrowserContextOptions) => Promise<Page>;

export { expect };

export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, runTest) => {
    await emptyDatabase();
    await stayClearOfMidnight();
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];

    await runTest(async (person, options) => {
      const page = await browser.newPage(options);
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));

      const launch = { ports: backend.ports, mediaClient: freshId() };
      await page.addInitScript((settings) => (globalThis.sayfaLaunch = settings), launch);
      await page.goto('/');
      if (person) {
        const account = { id: person.id, displayName: person.displayName, email: person.email };
        await page.evaluate((chosen) => globalThis.sayfa.signInAs(chosen), account);
      }
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Cuts the page off from Firebase and the media server. Unlike `setOffline`, it can still reload. */
export async function blockBackend(page: Page) {
  const ports = Object.values(backend.ports).map(String);
  await page.route(
    (url) => ports.includes(url.port),
    (route) => route.abort('internetdisconnected'),
  );
}

/** Taps the button that opens the file picker, and picks `file`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(file);
}
