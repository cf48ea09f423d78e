import { ENGINE_NAMES } from '@wayword/contract/api';
import { ERROR_STATUS } from '@wayword/contract/errors';
import { ANSWERS } from '../../../dev/standIn/answers';
import { tap } from '../../support/phone';

/** A reply that never comes. */
export const SILENCE = Symbol('silence');

export const BUSY = { code: 'busy', message: 'This error is canned.' };

export const health = (engine = {}) => ({
  engines: Object.fromEntries(
    ENGINE_NAMES.map(name => [
      name,
      { state: 'ready', model: 'Canned replies', ...engine },
    ]),
  ),
});

/** Headless Chromium has no voices. These are mute, and Thai is left without one. */
function installVoices() {
  speechSynthesis.getVoices = () =>
    ['en-GB', 'es-ES', 'ja-JP', 'de-DE', 'ar-EG', 'zh-CN'].map(lang => ({
      lang,
      voiceURI: lang,
      localService: true,
      default: false,
    }));
  window.SpeechSynthesisUtterance = class {};
  speechSynthesis.speak = utterance => utterance.onend();
}

/** Restarts the app on canned replies, and gives the moves that a leg of the tour is written in. */
export async function guide(page, onStop?) {
  const answers = { ...ANSWERS, health: () => health() };
  const replies = {};
  await page.route(
    url => url.pathname.slice(1) in answers,
    route => {
      const request = route.request();
      const name = request.url().split('/').at(-1);
      const isJson = request.headers()['content-type']?.includes('json');
      const json =
        replies[name] ?? answers[name](isJson && request.postDataJSON());
      return (
        json === SILENCE ||
        route.fulfill({ json, status: ERROR_STATUS[json.code] ?? 200 })
      );
    },
  );
  await page.addInitScript(installVoices);
  await page.reload();

  const shown = locator => locator.filter({ visible: true }).last();
  return {
    page,
    tap: (name, role?) => tap(page, name, role),
    tapText: text => shown(page.getByText(text, { exact: true })).click(),
    type: (label, text) =>
      shown(page.getByLabel(label, { exact: true })).fill(text),
    /** Sets a route's reply; with none, the stand-in answers again. */
    reply: (route, json?) => (replies[route] = json),
    setOffline: isOffline => page.context().setOffline(isOffline),
    async chooseFile(button, name, content) {
      const picker = page.waitForEvent('filechooser');
      await tap(page, button);
      const file = { name, mimeType: '', buffer: Buffer.from(content) };
      await (await picker).setFiles(file);
    },
    /** Stops to look, once the text that marks the state is on screen. */
    async see(stop, text) {
      await shown(page.getByText(text)).waitFor();
      await onStop(stop);
    },
  };
}
