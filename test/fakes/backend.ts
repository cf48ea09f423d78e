import { ENGINE_NAMES } from '@wayword/contract/api';

export const tokensOf = text =>
  [...new Intl.Segmenter(undefined, { granularity: 'word' }).segment(text)].map(
    part => ({ text: part.segment, isWord: part.isWordLike }),
  );

const CANNED = {
  'Where is the station?': '¿Dónde está la estación?',
  '¿Dónde está la estación?': 'Where is the station?',
  'good morning': 'buenos días',
  estación: 'station',
};

/** What the fake backend makes of a text. */
export const canned = text => CANNED[text] ?? `canned: ${text}`;

export const translateReply = (translatedText, more = {}) => ({
  translatedText,
  detectedLang: 'en',
  tokens: tokensOf(translatedText),
  ...more,
});

/** A backend with canned replies. A test replaces those that it cares about. */
export const fakeBackend = () => ({
  health: jest.fn(async () => ({
    engines: Object.fromEntries(
      ENGINE_NAMES.map(name => [name, { state: 'ready', model: 'canned' }]),
    ),
  })),
  translate: jest.fn(async ({ text, source }) =>
    translateReply(
      canned(text),
      source === 'auto' ? {} : { detectedLang: source },
    ),
  ),
  word: jest.fn(async ({ word }) => ({ translation: canned(word) })),
  tokens: jest.fn(async ({ text, source }) => ({
    tokens: tokensOf(text),
    detectedLang: source === 'auto' ? 'es' : source,
  })),
  ocr: jest.fn(async () => ({ text: '' })),
  transcribe: jest.fn(async () => ({ text: '' })),
  chat: jest.fn(async () => ({ reply: 'A canned reply.' })),
  passage: jest.fn(async () => ({ body: 'A canned passage.', questions: [] })),
});

/** Keeps a route's next call open. The result gets its `request`, `signal`, `onUpdate`, `resolve` and `reject`. */
export function holdNextCall(route) {
  const held = {};
  route.mockImplementationOnce(
    (request, call) =>
      new Promise((resolve, reject) =>
        Object.assign(held, call, { request, resolve, reject }),
      ),
  );
  return held;
}
