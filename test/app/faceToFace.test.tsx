import { screen, within } from '@testing-library/react-native';
import { BackendError } from '../../src/services/backend/BackendError';
import { holdNextCall, translateReply } from '../fakes/backend';
import { control, happen, openApp, pickLanguage, press, type } from './harness';

const half = side => within(screen.getByTestId(`${side} half`));
const spoken = app =>
  app.speaker.speak.mock.calls.map(([{ text, voiceId }]) => [voiceId, text]);

async function openFaceToFace(options) {
  const app = await openApp(options);
  await press(/Face to face/);
  return app;
}

async function talk(app, language, text) {
  await press(new RegExp(`^Talk in ${language}`));
  await happen(() => app.recognizer.listener.onText(text));
  await press('Stop');
}

test('each turn is shown in both languages, spoken and kept in History', async () => {
  const app = await openFaceToFace();
  expect(half('far').getByText('Toque el micrófono y hable')).toBeOnTheScreen();
  await talk(app, 'English', 'good morning');
  await talk(app, 'Spanish', '¿Dónde está la estación?');

  expect(half('near').getByText('good morning')).toBeOnTheScreen();
  expect(half('far').getByText('buenos días')).toBeOnTheScreen();
  expect(half('far').getByText('¿Dónde está la estación?')).toBeOnTheScreen();
  expect(half('near').getByText('Where is the station?')).toBeOnTheScreen();
  expect(app.recognizer.start.mock.calls.map(([locale]) => locale)).toEqual([
    'en-GB',
    'es-ES',
  ]);
  expect(spoken(app)).toEqual([
    ['es-ES', 'buenos días'],
    ['en-US', 'Where is the station?'],
  ]);
  expect(app.stored('translations')).toMatchObject([
    { origin: 'voice', sourceLang: 'en', targetLang: 'es' },
    { origin: 'voice', sourceLang: 'es', targetLang: 'en' },
  ]);
});

test('it never listens while it speaks, and takes one turn at a time', async () => {
  const app = await openFaceToFace();
  const call = holdNextCall(app.backend.translate);
  await talk(app, 'English', 'good morning');
  expect(control(/^Talk in Spanish/)).toBeDisabled();
  expect([...app.inUse]).toEqual([]);
  await happen(() => call.resolve(translateReply('buenos días')));
  expect(control('Stop speaking: buenos días')).toBeOnTheScreen();

  await press(/^Talk in Spanish/);
  expect(app.speaker.stop).toHaveBeenCalledTimes(1);
  expect(control(/^Talk in English/)).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Replay/ })).toBeNull();
});

test('offline, turns can be replayed but not taken', async () => {
  const app = await openFaceToFace();
  await talk(app, 'English', 'good morning');
  await happen(() => app.speaker.finish());
  await app.setOnline(false);
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(control(/^Talk in English/)).toBeDisabled();
  await press('Replay: good morning');
  expect(spoken(app)[1]).toEqual(['es-ES', 'buenos días']);
});

test('a failed turn keeps its words, and can be retried', async () => {
  const app = await openFaceToFace();
  app.backend.translate.mockRejectedValueOnce(new BackendError('internal'));
  await talk(app, 'English', 'good morning');
  expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
  expect(app.stored('translations')).toEqual([]);
  await press('Retry');
  expect(half('near').getAllByText('good morning')).toHaveLength(1);
  expect(spoken(app)).toEqual([['es-ES', 'buenos días']]);
});

test('with the microphone denied a turn can be typed, and closing the sheet loses nothing', async () => {
  const app = await openFaceToFace();
  app.permissions.answers.microphone = false;
  await press(/^Talk in Spanish/);
  expect(control('Open settings')).toBeOnTheScreen();
  await press('Type in Spanish');
  expect(control('Translate')).toBeDisabled();
  await type('Message', '¿Dónde está la estación?');
  await press('Close');
  await press('Type in Spanish');
  await press('Translate');
  expect(half('near').getByText('Where is the station?')).toBeOnTheScreen();
  expect(app.stored('translations')).toMatchObject([{ origin: 'text' }]);
});

test('the far half turns to face the other person', async () => {
  await openFaceToFace();
  const upsideDown = { transform: [{ rotate: '180deg' }] };
  await press('Turn to face them');
  expect(screen.getByTestId('far half')).toHaveStyle(upsideDown);
  await press('Turn to face me');
  expect(screen.getByTestId('far half')).not.toHaveStyle(upsideDown);
});

test('the two sides always have different, named languages', async () => {
  await openFaceToFace({ settings: { source: 'auto', target: 'ja' } });
  await pickLanguage('Your language: English', 'Japanese');
  expect(control('Their language: English')).toBeOnTheScreen();
  await press('Swap sides');
  expect(half('far').getByText('日本語')).toBeOnTheScreen();
});

test('right-to-left text is laid out from the right, and a missing voice is named', async () => {
  const app = await openFaceToFace({ settings: { target: 'he' } });
  app.backend.translate.mockResolvedValue(translateReply('בוקר טוב'));
  await talk(app, 'English', 'good morning');
  expect(half('far').getByText('בוקר טוב')).toHaveStyle({
    writingDirection: 'rtl',
  });
  expect(
    screen.getByText('No voice installed for this language'),
  ).toBeOnTheScreen();
});

test('leaving frees the microphone, and nothing is spoken afterwards', async () => {
  const app = await openFaceToFace();
  await press(/^Talk in English/);
  await press('Back');
  expect([...app.inUse]).toEqual([]);

  await press(/Face to face/);
  const call = holdNextCall(app.backend.translate);
  await talk(app, 'English', 'good morning');
  await press('Back');
  await happen(() => call.resolve(translateReply('buenos días')));
  expect(spoken(app)).toEqual([]);
  await press(/Face to face/);
  expect(control('Retry')).toBeEnabled();
});

test('clearing the conversation spares History', async () => {
  const app = await openFaceToFace();
  await talk(app, 'English', 'good morning');
  await press('Clear conversation');
  await press('Clear');
  expect(screen.queryByText('buenos días')).toBeNull();
  expect(app.speaker.stop).toHaveBeenCalled();
  expect(app.stored('translations')).toHaveLength(1);
});
