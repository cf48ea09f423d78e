import { openApp, openTab, press } from './harness';

/** Starts the app with these cards, and goes to Word Cards. */
export async function openCards(cards) {
  const app = await openApp({ records: { cards } });
  await openTab('Practice');
  await press(/^Word Cards/);
  return app;
}
