import {
  chromium,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';
import { DATABASE_NAME } from '../../src/services/storage/keyValue';
import { findProgram } from './findProgram';

interface PhoneOptions extends BrowserContextOptions {
  /** For Chromium, such as a fake camera's. */
  args?: string[];
  /** What storage holds before the app starts. */
  entries?: Record<string, string>;
}

/** Writes to the database that async-storage keeps in a browser. */
const seed = (page: Page, entries: Record<string, string>) =>
  page.evaluate(
    async ([name, json]) => {
      const opening = indexedDB.open(name);
      await new Promise(resolve =>
        opening.addEventListener('success', resolve),
      );
      const writing = opening.result.transaction('entries', 'readwrite');
      Object.entries(JSON.parse(json)).forEach(([key, value]) =>
        writing.objectStore('entries').put(value, key),
      );
      await new Promise(resolve =>
        writing.addEventListener('complete', resolve),
      );
    },
    [DATABASE_NAME, JSON.stringify(entries)] as const,
  );

/** Opens the app in Chromium at phone size. */
export async function launchPhone(
  url: string,
  { args = [], entries, ...context }: PhoneOptions = {},
) {
  const browser = await chromium.launch({
    executablePath: findProgram('chromium'),
    args: ['--disable-quic', ...args],
  });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    ...context,
  });
  await page.goto(url);
  await page.getByLabel('Text to translate').waitFor();
  if (entries) {
    await seed(page, entries);
    await page.reload();
  }
  return { browser, page };
}

export const tap = (
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) => page.getByRole(role, { name, exact: true }).last().click();
