import sharp from 'sharp';
import { vi } from 'vitest';
import wavefile from 'wavefile';

export const PHOTO = await sharp({
  create: { width: 64, height: 48, channels: 3, background: 'white' },
})
  .png()
  .toBuffer();

const tone = new wavefile.WaveFile();
tone.fromScratch(
  1,
  16_000,
  '16',
  Int16Array.from({ length: 8000 }, (_, index) => 8000 * Math.sin(index / 8)),
);
const CLIP = Buffer.from(tone.toBuffer());

/** A good request to each route. */
export const REQUESTS = {
  '/translate': { text: 'The station is near.', source: 'en', target: 'es' },
  '/word': { word: 'house', source: 'en', target: 'es' },
  '/tokens': { text: 'Hola, amigo', source: 'es' },
  '/chat': { messages: [{ role: 'user', text: 'How do I greet someone?' }] },
  '/passage': { lang: 'en', level: 'A1' },
  '/ocr': { image: PHOTO },
  '/transcribe': { audio: CLIP },
};

export function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value instanceof Uint8Array ? new Blob([value]) : value);
  }
  return form;
}

/** Waits for something that takes milliseconds on a quiet machine. */
export const eventually = check =>
  vi.waitFor(check, { timeout: 30_000, interval: 10 });

export function clientOf(url) {
  return {
    url,
    get: (route, headers = {}) => fetch(url + route, { headers }),
    health: async () => (await (await fetch(`${url}/health`)).json()).engines,
    /** Sends the route's good request, with `changes` made to it. */
    post(route, changes = {}, { headers = {}, ...init } = {}) {
      const fields = { ...REQUESTS[route], ...changes };
      const isForm = route === '/ocr' || route === '/transcribe';
      return fetch(url + route, {
        method: 'POST',
        body: isForm ? formOf(fields) : JSON.stringify(fields),
        headers: isForm
          ? headers
          : { 'content-type': 'application/json', ...headers },
        ...init,
      });
    },
  };
}

/** The status of a response together with its JSON. */
export async function outcome(pending) {
  const response = await pending;
  return { status: response.status, ...(await response.json()) };
}
