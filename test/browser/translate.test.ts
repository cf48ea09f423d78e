import { expect, it } from 'vitest';
import { describeWith } from '../support/prerequisites';
import { openPhone, tap } from './harness';

describeWith(['chromium', 'pip'], 'translating on the test model', () => {
  it('acceptance 1: gives Spanish, which is in History after a reload until it is swiped away', async () => {
    const page = await openPhone();
    await page.getByLabel('Text to translate').fill('Where is the station?');
    await tap(page, 'Translate');
    expect(await page.getByTestId('result').textContent()).toMatch(
      /dónde.*estación/i,
    );

    await page.reload();
    await tap(page, 'History');
    const row = page.getByRole('button', { name: /^Where is the station/ });
    expect(await row.textContent()).toMatch(
      /estación.*English → Spanish · Text/,
    );

    await row.dragTo(row, {
      sourcePosition: { x: 280, y: 30 },
      targetPosition: { x: 40, y: 30 },
      steps: 8,
      force: true,
    });
    await page.getByText('What you translate will appear here.').waitFor();
  });

  it('saves a phrasebook that can be read with no connection', async () => {
    const page = await openPhone();
    await tap(page, /^Trip phrasebook/);
    await tap(page, 'Save for offline');
    await page
      .getByRole('button', { name: 'Pause' })
      .waitFor({ state: 'detached', timeout: 200_000 });

    await page.context().setOffline(true);
    await page.getByLabel('Search phrases').fill('passport');
    await tap(page, /^I have lost my passport/);
    expect(await page.getByTestId('result').textContent()).toMatch(
      /pasaporte/i,
    );
  });
});
