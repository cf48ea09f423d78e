import { synthesiseSpeech } from '../support/synthesiseSpeech';
import { fakeMedia } from './fakeMedia';
import { openPhone, tap } from './harness';

export const openPhoneHearing = text =>
  openPhone({ args: fakeMedia('audio', synthesiseSpeech(text)) });

/** Taps a microphone button, lets a short phrase pass, and stops. */
export async function dictate(page, button) {
  await tap(page, button);
  await page.getByText(/0:0[3-9] \/ 1:00/).waitFor();
  await tap(page, 'Stop');
}
