import axe from 'axe-core';
import { expect, it } from 'vitest';
import { TAP_TARGET } from '../../src/theme/scales';
import { describeWith } from '../support/prerequisites';
import { openPhone } from './harness';
import { guide, LEGS } from './tour';
import { LONG } from './tour/texts';

const SMALLEST_PHONE = { width: 320, height: 568 };

/** A theme changes only colours, so the other rules run once. */
const AXE_OPTIONS = { dark: { runOnly: ['color-contrast'] }, light: {} };

/** Runs in the page. */
async function axeFindings(options) {
  // The app takes a frame to hear of a new theme, and one to draw it.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  const { violations } = await window.axe.run(
    document.querySelector('[aria-modal]') ?? document,
    { ...options, resultTypes: ['violations'] },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs in the page. Words within a text are spans, and need be no larger than their type. */
function layoutFindings(smallest) {
  const findings = [];
  for (const element of document.querySelectorAll(
    'div, h1, button, input, textarea',
  )) {
    if (
      !element.checkVisibility({ visibilityProperty: true }) ||
      element.closest('[aria-hidden=true]')
    ) {
      continue;
    }
    const { width, height, left, right } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    const isInput = element.matches('input, textarea');
    const isControl =
      isInput ||
      element.matches('button') ||
      (element.tabIndex === 0 &&
        getComputedStyle(element).cursor === 'pointer');
    const faults = {
      'no role': isControl && !isInput && !element.role,
      'no name': isControl && !name,
      'too small': isControl && Math.round(Math.min(width, height)) < smallest,
      // The decks scroll sideways.
      'too wide':
        (left < -1 || right > innerWidth + 1) &&
        !element.closest('[aria-label=Decks]'),
    };
    for (const [fault, isFound] of Object.entries(faults)) {
      if (isFound) {
        findings.push(`${fault}: ${name || element.outerHTML}`);
      }
    }
  }
  return findings;
}

describeWith(['chromium'], 'Every screen, in both themes', () => {
  it.for(LEGS)('is accessible and fits: $name', async ({ phone, walk }) => {
    const page = await openPhone({ ...phone, viewport: SMALLEST_PHONE });
    await page.addInitScript(axe.source);

    const inspect = async stop => {
      const findings = [];
      for (const [colorScheme, options] of Object.entries(AXE_OPTIONS)) {
        await page.emulateMedia({ colorScheme });
        findings.push(...(await page.evaluate(axeFindings, options)));
      }
      findings.push(...(await page.evaluate(layoutFindings, TAP_TARGET)));
      expect.soft(findings, stop).toEqual([]);
    };
    await walk(await guide(page, inspect));
  });
});

describeWith(['chromium'], 'On the smallest phone', () => {
  it('a fresh result scrolls into view', async () => {
    const page = await openPhone({ viewport: SMALLEST_PHONE });
    const { reply, type, tap } = await guide(page);
    reply('translate', { translatedText: LONG.de, detectedLang: 'en' });
    await type('Text to translate', LONG.en);
    await tap('Translate');
    const tabs = await page.getByRole('tablist').boundingBox();
    await expect
      .poll(
        async () => {
          const { y, height } = await page.getByTestId('result').boundingBox();
          return y + height;
        },
        { timeout: 10_000 },
      )
      .toBeLessThan(tabs.y);
  });

  it('a sheet closes when it is dragged down', async () => {
    const page = await openPhone({ viewport: SMALLEST_PHONE });
    const { tap } = await guide(page);
    await tap('Settings');
    await tap('Delete all data');
    await page.getByText('Delete all data?').hover();
    await page.mouse.down();
    await page.mouse.move(160, 560, { steps: 10 });
    await page.mouse.up();
    await expect.poll(() => page.getByRole('dialog').count()).toBe(0);
  });
});
