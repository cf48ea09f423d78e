import { expect, inject, onTestFinished } from 'vitest';
import { launchPhone } from '../support/phone';

export { tap } from '../support/phone';

/** Opens the app for one test, which fails if the page throws. */
export async function openPhone(options = {}) {
  const { browser, page } = await launchPhone(inject('appUrl'), options);
  const errors = [];
  page.on('pageerror', error => errors.push(error));
  page.setDefaultTimeout(90_000);
  onTestFinished(async () => {
    await browser.close();
    expect(errors).toEqual([]);
  });
  return page;
}
