/** Canned engines, for tests of everything around the models. */

const CANNED_SPANISH = {
  'The station is near.': 'La estación está cerca.',
  'The museum is closed.': 'El museo está cerrado.',
  'My room is cold.': 'Mi habitación está fría.',
  house: 'casa',
};

export const cannedSpanish = text => CANNED_SPANISH[text] ?? 'Buenos días.';

const sourceOf = (model, engine) => ({
  model,
  prepare: async () => ({
    load: async () => ({ dispose: async () => {}, ...engine }),
  }),
});

const generatorOf = write => ({
  fits: async () => true,
  generate: async generation => ({
    text: await write(generation),
    cutOff: false,
  }),
});

/** `write` gets a generation whose prompt is the bare text. */
export const fakeTranslator = (write = ({ prompt }) => cannedSpanish(prompt)) =>
  sourceOf('Canned translator', {
    generator: generatorOf(write),
    prompter: ({ text }) => ({ prompt: text }),
  });

function cannedLesson({ onText }) {
  const pieces = ['Say "hola". ', 'It means hello.'];
  pieces.forEach(piece => onText?.(piece));
  return pieces.join('');
}

export const fakeTutor = (write = cannedLesson) =>
  sourceOf('Canned tutor', generatorOf(write));

export const fakeReader = (read = async () => ({ text: 'SALIDA' })) =>
  sourceOf('Canned reader', { read });

const fakeTranscriber = (
  transcribe = async () => ({ text: 'One ticket', detectedLang: 'en' }),
) => sourceOf('Canned transcriber', { transcribe });

export const fakeSources = (overrides = {}) => ({
  translate: fakeTranslator(),
  ocr: fakeReader(),
  transcribe: fakeTranscriber(),
  tutor: fakeTutor(),
  ...overrides,
});

/** Holds work back until the test opens it, or the work is cancelled. */
export function createGate() {
  let open;
  const opened = new Promise(resolve => (open = resolve));
  const signals = [];
  return {
    open,
    /** One for each arrival. */
    signals,
    pass: (signal?) =>
      new Promise((resolve, reject) => {
        signals.push(signal);
        signal?.addEventListener('abort', () => reject(signal.reason));
        opened.then(resolve);
      }),
  };
}
