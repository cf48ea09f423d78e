import { expect, it } from 'vitest';
import { describeWith } from '../support/prerequisites';
import { tap } from './harness';
import { dictate, openPhoneHearing } from './microphone';

describeWith(
  ['chromium', 'pip', 'espeak-ng'],
  'Face to face in a browser',
  () => {
    it('shows a spoken turn and a typed answer in both languages', async () => {
      const page = await openPhoneHearing('Where is the station?');
      const [near, far] = ['near', 'far'].map(side =>
        page.getByTestId(`${side} half`),
      );
      await tap(page, /Face to face/);
      await tap(page, 'Turn to face them');
      await dictate(page, 'Talk in English');
      await far.getByText(/estación/).waitFor();

      await tap(page, 'Type in Spanish');
      await page.getByLabel('Message').fill('Está cerca del museo.');
      await tap(page, 'Translate');
      await near.getByText(/museum/).waitFor();
      expect(await near.innerText()).toMatch(/station.*museum/s);
      expect(await far.innerText()).toMatch(/estación.*museo/s);
    });
  },
);
