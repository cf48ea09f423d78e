import { screen } from '@testing-library/react-native';
import { BackendError } from '../../src/services/backend/BackendError';
import { holdNextCall, translateReply } from '../fakes/backend';
import { translation } from '../fakes/translations';
import {
  control,
  happen,
  openApp,
  openSlowly,
  openTab,
  pickLanguage,
  press,
  translate,
  type,
  wait,
} from './harness';

const STATION = 'Where is the station?';
const ESTACION = '¿Dónde está la estación?';
const DOWNLOADING = {
  engines: { translate: { state: 'loading', model: 'canned', progress: 0.4 } },
};
const box = () => screen.getByLabelText('Text to translate');
const sentTexts = app =>
  app.backend.translate.mock.calls.map(([request]) => request.text);

/** Three paragraphs, each of which fills a chunk. */
const PARAGRAPHS = ['One', 'Two', 'Three'].map(
  word => `${word} ${'and so on '.repeat(30)}ends.`,
);

test('acceptance 1: a first translation appears, and is in History after a restart', async () => {
  const app = await openApp();
  await translate(STATION);
  expect(screen.getByText(ESTACION)).toBeOnTheScreen();

  await app.restart();
  await openTab('Saved');
  await press('History', 'radio');
  expect(screen.getByText('English → Spanish · Text')).toBeOnTheScreen();
  expect(app.stored('translations')).toMatchObject([
    { sourceText: STATION, translatedText: ESTACION, origin: 'text' },
  ]);
});

test('acceptance 2: the same language on both sides makes no call', async () => {
  const app = await openApp();
  await pickLanguage(/^Translate from/, 'French');
  await pickLanguage(/^Translate to/, 'French');
  await translate('bonjour');
  expect(screen.getByText('Choose two different languages')).toBeOnTheScreen();
  expect(app.backend.translate).not.toHaveBeenCalled();
});

describe('the text box', () => {
  test('blank text cannot be translated', async () => {
    await openApp();
    await type('Text to translate', ' \n ');
    expect(control('Translate')).toBeDisabled();
    expect(screen.getByText('3 / 2,000')).toBeOnTheScreen();
  });

  test('Paste keeps what was typed, and says what did not fit', async () => {
    const app = await openApp();
    await type('Text to translate', 'mine');
    app.clipboard.text = `${'a'.repeat(1995)}the rest`;
    await press('Paste');
    expect(box()).toHaveDisplayValue(`mine ${'a'.repeat(1995)}`);
    expect(
      screen.getByText('8 characters left out: “the rest”'),
    ).toBeOnTheScreen();
  });

  test('editing it cancels the reply under way', async () => {
    const app = await openApp();
    const call = holdNextCall(app.backend.translate);
    await translate(STATION);
    await type('Text to translate', 'Something else');
    await happen(() => call.resolve(translateReply(ESTACION)));
    expect(call.signal.aborted).toBe(true);
    expect(screen.queryByText(ESTACION)).toBeNull();
    expect(app.stored('translations')).toEqual([]);
  });

  test('a text that is cleared while History still loads is not saved', async () => {
    const app = await openSlowly({ translations: [translation(1)] });
    await translate(STATION);
    await press('Clear text');
    await app.finishLoading();
    expect(app.stored('translations')).toEqual([translation(1)]);
  });
});

describe('languages', () => {
  test('the pair survives a restart', async () => {
    const app = await openApp();
    await pickLanguage(/^Translate from/, 'Polish');
    await pickLanguage(/^Translate to/, 'Korean');
    await app.restart();
    expect(control('Translate from: Polish')).toBeOnTheScreen();
    expect(control('Translate to: Korean')).toBeOnTheScreen();
  });

  test('swapping makes the translation the input', async () => {
    await openApp();
    await translate(STATION);
    await press('Swap languages');
    expect(box()).toHaveDisplayValue(ESTACION);
    expect(control('Translate from: Spanish')).toBeOnTheScreen();
  });

  test('the picker starts with the five languages used last', async () => {
    await openApp({
      settings: { recentLanguages: ['th', 'ko', 'ja', 'it', 'de'] },
    });
    await pickLanguage(/^Translate to/, 'Welsh');
    await press(/^Translate to/);
    const names = screen
      .getAllByRole('radio')
      .map(row => row.props.accessibilityLabel);
    expect(names.slice(0, 6)).toEqual([
      'Welsh',
      'Thai',
      'Korean',
      'Japanese',
      'Italian',
      'Afrikaans',
    ]);
  });

  test('Detect runs once, is shown and stored as a real language, and disables swap', async () => {
    const app = await openApp();
    await pickLanguage(/^Translate from/, 'Detect');
    expect(control('Swap languages')).toBeDisabled();
    await translate(PARAGRAPHS.join('\n'));
    expect(
      app.backend.translate.mock.calls.map(([request]) => request),
    ).toMatchObject([
      { source: 'auto', likely: ['es', 'en'] },
      { source: 'en' },
      { source: 'en' },
    ]);
    expect(screen.getByText('Detected: English')).toBeOnTheScreen();
    expect(app.stored('translations')).toMatchObject([{ sourceLang: 'en' }]);
  });

  test('text already in the target saves nothing, and offers another target', async () => {
    const app = await openApp({ settings: { source: 'auto' } });
    app.backend.translate.mockImplementation(async ({ text, target }) =>
      translateReply(target === 'es' ? text : STATION, { detectedLang: 'es' }),
    );
    await translate(ESTACION);
    expect(screen.getByText('Already in Spanish')).toBeOnTheScreen();
    expect(app.stored('translations')).toEqual([]);

    await press('Translate to English');
    expect(app.stored('translations')).toMatchObject([
      { sourceLang: 'es', targetLang: 'en', translatedText: STATION },
    ]);
  });

  test.each([
    ['is in the target language', `Uno ${'y así hasta '.repeat(30)}el fin.`],
    ['has no letters', '12.50 '.repeat(70).trim()],
  ])('Detect looks past a first chunk that %s', async (_, opening) => {
    const app = await openApp({
      settings: { source: 'auto', learningLang: 'ja' },
    });
    const detect = ({ text, likely }) =>
      ({ Uno: 'es', One: 'en' })[text.slice(0, 3)] ?? likely[0];
    app.backend.translate.mockImplementation(async request =>
      translateReply(request.text, {
        detectedLang:
          request.source === 'auto' ? detect(request) : request.source,
      }),
    );
    await translate([opening, ...PARAGRAPHS].join('\n'));
    expect(app.backend.translate.mock.lastCall[0].source).toBe('en');
    expect(screen.getByText('Detected: English')).toBeOnTheScreen();
  });

  test('figures alone are not "already in" the target', async () => {
    const app = await openApp({ settings: { source: 'auto' } });
    await translate('12:30');
    expect(app.backend.translate.mock.lastCall[0].source).toBe('en');
  });

  test('picking the same language again leaves the result alone', async () => {
    const app = await openApp();
    await translate(STATION);
    await app.setOnline(false);
    await pickLanguage(/^Translate to/, 'Spanish');
    expect(screen.getByText(ESTACION)).toBeOnTheScreen();
  });

  test('Arabic runs right to left, and is copied with no direction marks', async () => {
    const arabic = 'تغلق البوابة B7 في 18:40.';
    const app = await openApp({ settings: { target: 'ar' } });
    app.backend.translate.mockResolvedValue(translateReply(arabic));
    await translate('Gate B7 closes at 18:40.');
    await press('Copy');
    expect(screen.getByText(arabic)).toHaveStyle({
      writingDirection: 'rtl',
      textAlign: 'right',
    });
    expect(box()).not.toHaveStyle({ textAlign: 'right' });
    expect(app.clipboard.text).toBe(arabic);
  });
});

describe('long text', () => {
  test('goes in order, chunk by chunk, and keeps its line breaks', async () => {
    const app = await openApp();
    await translate(PARAGRAPHS.join('\n\n'));
    expect(sentTexts(app)).toEqual(PARAGRAPHS);
    const [{ translatedText, tokens }] = app.stored('translations');
    expect(translatedText).toBe(
      PARAGRAPHS.map(text => `canned: ${text}`).join('\n\n'),
    );
    expect(tokens.map(token => token.text).join('')).toBe(translatedText);
  });

  test('a failed chunk keeps the finished ones in view, and Retry goes on from there', async () => {
    const app = await openApp();
    app.backend.translate
      .mockResolvedValueOnce(translateReply('Uno.'))
      .mockRejectedValueOnce(new BackendError('internal'));
    await translate(PARAGRAPHS.join(' '));
    expect(screen.getByText('Uno.')).toBeOnTheScreen();
    expect(
      screen.getByText('This translation is incomplete.'),
    ).toBeOnTheScreen();
    expect(app.stored('translations')).toEqual([]);

    await press('Retry');
    expect(screen.queryByText('Service busy, try again')).toBeNull();
    expect(sentTexts(app).slice(2)).toEqual(PARAGRAPHS.slice(1));
    expect(app.stored('translations')[0].translatedText).toMatch(
      /^Uno\. canned: Two .* canned: Three/,
    );
  });
});

describe('failures', () => {
  test('15 s with no words times out, but words restart the clock', async () => {
    const app = await openApp();
    const call = holdNextCall(app.backend.translate);
    await translate('Hello. Goodbye.');
    await wait(14_000);
    await happen(() => call.onUpdate({ text: 'Hola.' }));
    await wait(14_000);
    expect(screen.getByText('Hola.')).toBeOnTheScreen();
    expect(call.signal.aborted).toBe(false);

    await wait(1000);
    expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
    expect(call.signal.aborted).toBe(true);
    expect(box()).toHaveDisplayValue('Hello. Goodbye.');
  });

  test.each([
    ['daily_limit', 'Daily translation limit reached'],
    ['internal', 'Service busy, try again'],
    ['not_ready', 'The model is still downloading.'],
  ])('%s shows "%s" and saves nothing', async (code, shown) => {
    const app = await openApp();
    app.backend.translate.mockRejectedValue(
      new BackendError(code, 'The model is still downloading.'),
    );
    await translate(STATION);
    expect(screen.getByText(shown)).toBeOnTheScreen();
    expect(app.stored('translations')).toEqual([]);
  });

  test('offline, Translate is disabled until the connection is back', async () => {
    const app = await openApp();
    await type('Text to translate', STATION);
    await app.setOnline(false);
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(control('Translate')).toBeDisabled();
    await app.setOnline(true);
    expect(control('Translate')).toBeEnabled();
  });

  test('a download that the app had not heard of shows once a call meets it', async () => {
    const { backend } = await openApp();
    backend.translate.mockRejectedValue(new BackendError('not_ready'));
    backend.health.mockResolvedValueOnce(DOWNLOADING);
    await translate(STATION);
    expect(control('Model download', 'progressbar')).toBeOnTheScreen();
  });

  test('a downloading model shows its progress until it is ready', async () => {
    await openApp({
      prepare: ({ backend }) =>
        backend.health.mockResolvedValueOnce(DOWNLOADING),
    });
    expect(control('Model download', 'progressbar')).toHaveAccessibilityValue({
      now: 40,
    });
    await wait(2000);
    expect(screen.queryByLabelText('Model download')).toBeNull();
  });
});
