import { expect, it } from 'vitest';
import { describeWith } from '../support/prerequisites';
import { tap } from './harness';
import { dictate, openPhoneHearing } from './microphone';

describeWith(['chromium', 'pip', 'espeak-ng'], 'the Mic in a browser', () => {
  it('acceptance 7: fills the box with what was said, and translates it', async () => {
    const page = await openPhoneHearing('Good morning.');
    await dictate(page, 'Mic');
    expect(await page.getByTestId('result').innerText()).toMatch(/buen/i);
    expect(await page.getByLabel('Text to translate').inputValue()).toMatch(
      /^good morning\W?$/i,
    );
    await tap(page, 'History');
    await page.getByText('English → Spanish · Voice').waitFor();
  });
});
