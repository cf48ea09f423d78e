import { expect, it } from 'vitest';
import { describeWith } from '../support/prerequisites';
import { openPhone, tap } from './harness';

/** The test model writes only English. */
const LEARNING_ENGLISH = {
  entries: { settings: JSON.stringify({ learningLang: 'en' }) },
};

describeWith(['chromium'], 'the tutor on the test model', () => {
  // A sampled reply may be too short to stop.
  it(
    'streams a reply that can be stopped, and answers a follow-up',
    { retry: 4 },
    async () => {
      const page = await openPhone(LEARNING_ENGLISH);
      const replies = page.getByTestId('tutor reply').filter({ hasText: /\w/ });
      const finished = page.getByLabel('More for this reply');
      await tap(page, 'AI Bot', 'tab');
      await tap(page, 'New chat');
      await page
        .getByLabel('Message')
        .fill('List 20 English verbs, each with a long example sentence.');
      await tap(page, 'Send');
      await replies.waitFor();
      await page.getByRole('button', { name: 'Stop' }).click({ timeout: 5000 });
      await finished.waitFor();

      await page.getByLabel('Message').fill('What is the past tense of "go"?');
      await tap(page, 'Send');
      await finished.nth(1).waitFor();
      expect(await replies.count()).toBe(2);
      expect(await page.getByText('Failed', { exact: true }).count()).toBe(0);
    },
  );

  it('writes a passage that can be read and answered', async () => {
    const page = await openPhone(LEARNING_ENGLISH);
    await tap(page, 'Practice', 'tab');
    await tap(page, /^Read & Respond/);
    await tap(page, 'New passage');
    await tap(page, 'Write passage');
    const start = page.getByRole('button', { name: /^Answer [3-5] questions/ });
    const total = Number(
      (await start.textContent({ timeout: 200_000 })).match(/\d/),
    );
    await start.click();
    for (let answered = 0; answered < total; answered++) {
      await page.getByRole('button').filter({ hasText: /\w/ }).first().click();
      await tap(page, /^(Next|See score)$/);
    }
    await tap(page, 'Done');
    await tap(page, 'Back');
    expect(
      await page.getByRole('button', { name: /English · A2/ }).textContent(),
    ).toMatch(new RegExp(`\\d/${total}$`));
  });
});
