import { fireEvent, screen } from '@testing-library/react-native';
import { wordRequest } from '@wayword/contract/api';
import { BackendError } from '../../src/services/backend/BackendError';
import { translateReply } from '../fakes/backend';
import { translation } from '../fakes/translations';
import {
  control,
  front,
  happen,
  openApp,
  press,
  translate,
  type,
} from './harness';

const STATION = 'Where is the station?';
const ESTACION = '¿Dónde está la estación?';
const tapWord = word => happen(() => fireEvent.press(screen.getByText(word)));

describe('Show', () => {
  test('fills the screen with the result, and speaks it with no connection', async () => {
    const app = await openApp({ settings: { target: 'ar' } });
    app.backend.translate.mockResolvedValue(translateReply('أين المحطة؟'));
    await translate(STATION);
    await app.setOnline(false);
    await press('Show');
    await press('Speak');
    expect(screen.getByText('أين المحطة؟')).toHaveStyle({
      writingDirection: 'rtl',
    });
    expect(screen.getByText(STATION)).toBeOnTheScreen();
    expect(app.speaker.speak).toHaveBeenCalledWith(
      expect.objectContaining({ voiceId: 'ar-SA' }),
    );
  });
});

describe('readings', () => {
  test('show under a result, are stored with it, and can be switched off', async () => {
    const app = await openApp({ settings: { target: 'zh' } });
    app.backend.translate.mockResolvedValue(
      translateReply('早上好', { romanization: 'zǎoshang hǎo' }),
    );
    await translate('good morning');
    expect(screen.getByText('zǎoshang hǎo')).toBeOnTheScreen();
    expect(app.stored('translations')).toMatchObject([
      { reading: 'zǎoshang hǎo' },
    ]);

    await press('Settings');
    await press('Readings', 'switch');
    await press('Back');
    expect(screen.queryByText('zǎoshang hǎo')).toBeNull();
  });

  test('a foreign source gets its own reading and Speak, and its card keeps the reading', async () => {
    const app = await openApp({ settings: { source: 'ja', target: 'en' } });
    app.backend.translate.mockResolvedValue(
      translateReply('grilled chicken', {
        detectedLang: 'ja',
        sourceRomanization: 'yakitori',
      }),
    );
    await translate('焼き鳥');
    await press('Speak the original');
    await press('Add to cards');
    expect(screen.getByText('yakitori')).toBeOnTheScreen();
    expect(app.speaker.speak).toHaveBeenCalledWith({
      text: '焼き鳥',
      voiceId: 'ja-JP',
      rate: 1,
    });
    expect(app.stored('cards')).toMatchObject([
      { front: '焼き鳥', frontReading: 'yakitori' },
    ]);
  });
});

describe('meanings', () => {
  test('a single word shows the others, keeps them, and each can become a card', async () => {
    const app = await openApp();
    app.backend.translate.mockResolvedValue(translateReply('Banco'));
    app.backend.word.mockResolvedValue({
      translation: 'banco',
      alternatives: ['orilla'],
    });
    await translate('bank');
    await press('Add orilla to cards');
    expect(app.stored('translations')).toMatchObject([
      { meanings: ['orilla'] },
    ]);
    expect(app.stored('cards')).toMatchObject([
      { front: 'bank', back: 'orilla' },
    ]);
  });

  test('the result stands when they cannot be had', async () => {
    const app = await openApp();
    app.backend.word.mockRejectedValue(new BackendError('busy'));
    await translate('bank');
    expect(screen.getByText('canned: bank')).toBeOnTheScreen();
    expect(screen.queryByText('Service busy, try again')).toBeNull();
  });

  test('a tapped word is looked up in its sentence and saved with it', async () => {
    const app = await openApp();
    app.backend.translate.mockResolvedValue(
      translateReply(`Hola. ${ESTACION}`),
    );
    await translate(`Hello. ${STATION}`);
    await tapWord('estación');
    expect(app.backend.word.mock.calls[0][0]).toEqual({
      word: 'estación',
      sentence: ESTACION,
      source: 'es',
      target: 'en',
    });
    expect(front().getByText('station')).toBeOnTheScreen();

    await press('Include la');
    await press('Add to cards');
    expect(app.stored('cards')).toMatchObject([
      {
        front: 'la estación',
        back: 'canned: la estación',
        sentence: ESTACION,
        sourceLang: 'es',
      },
    ]);
  });

  test('offline, a look-up says so and cannot be saved', async () => {
    const app = await openApp();
    await translate(STATION);
    await app.setOnline(false);
    await tapWord('estación');
    expect(front().getByText('Needs connection')).toBeOnTheScreen();
    expect(control('Add to cards')).toBeDisabled();
    expect(app.backend.word).not.toHaveBeenCalled();
  });
});

test('Check translates the result back, can be retried, and saves nothing', async () => {
  const app = await openApp();
  await translate(STATION);
  app.backend.translate.mockRejectedValueOnce(new BackendError('busy'));
  await press('Check');
  expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
  await press('Retry');
  expect(app.backend.translate.mock.lastCall[0]).toEqual({
    text: ESTACION,
    source: 'es',
    target: 'en',
  });
  expect(screen.getByText(STATION)).toBeOnTheScreen();
  expect(app.stored('translations')).toHaveLength(1);
});

test.each([true, false])(
  'typing suggests what the phone knows (online: %s)',
  async isOnline => {
    const app = await openApp({
      records: {
        translations: [
          translation(1, { sourceText: 'A train ticket' }),
          translation(2, {
            sourceText: 'My ticket is lost',
            isFavourite: true,
            inHistory: false,
          }),
          translation(3, { sourceText: 'A French ticket', targetLang: 'fr' }),
        ],
        phrases: [
          {
            id: 'p',
            english: 'One ticket, please',
            sourceText: 'One ticket, please',
            translatedText: 'Un billete, por favor',
            sourceLang: 'en',
            targetLang: 'es',
          },
        ],
      },
    });
    await app.setOnline(isOnline);
    await type('Text to translate', 'TICK');
    expect(
      screen.getAllByText(/ticket/).map(text => text.props.children),
    ).toEqual(['My ticket is lost', 'A train ticket', 'One ticket, please']);

    await press(/^One ticket/);
    await press('Copy');
    expect(app.clipboard.text).toBe('Un billete, por favor');
    expect(app.backend.translate).not.toHaveBeenCalled();
  },
);

test('a word in an endless sentence is looked up within the limit', async () => {
  const app = await openApp();
  const tokens = [
    { text: 'y así sigue, '.repeat(200), isWord: false },
    { text: 'fin', isWord: true },
  ];
  app.backend.translate.mockResolvedValue(
    translateReply(tokens.map(({ text }) => text).join(''), { tokens }),
  );
  await translate('and so on');
  await happen(() => fireEvent.press(screen.getByText('fin')));
  const [request] = app.backend.word.mock.lastCall;
  expect(wordRequest.parse(request).sentence).toMatch(/fin$/);
});
