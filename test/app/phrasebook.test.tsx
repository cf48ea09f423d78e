import { screen } from '@testing-library/react-native';
import { PHRASES } from '../../src/phrasebook/situations';
import { BackendError } from '../../src/services/backend/BackendError';
import { translateReply } from '../fakes/backend';
import { control, openApp, press, setForeground, type } from './harness';

async function openPhrasebook(options) {
  const app = await openApp(options);
  await press(/^Trip phrasebook/);
  return app;
}

/** Has the backend fail with `code` wherever `when` says so. */
function failWhen({ backend }, code, when) {
  const translate = backend.translate.getMockImplementation();
  backend.translate.mockImplementation(request =>
    when(request) ? Promise.reject(new BackendError(code)) : translate(request),
  );
}

test('once saved, a phrase is searched, spoken, starred, made a card and shown with no connection', async () => {
  const app = await openPhrasebook();
  await press('Save for offline');
  expect(app.stored('phrases')).toHaveLength(PHRASES.length);
  expect(app.stored('translations')).toEqual([]);

  await app.setOnline(false);
  await app.restart();
  await press(/^Trip phrasebook/);
  expect(screen.getByText(/machine-translated/)).toBeOnTheScreen();
  await type('Search phrases', 'peanut');
  await press(/^I am allergic to peanuts/);
  for (const action of ['Speak', 'Favourite', 'Add to cards', 'Show']) {
    await press(action);
  }
  const translated = 'canned: I am allergic to peanuts.';
  expect(app.speaker.speak.mock.lastCall[0].text).toBe(translated);
  expect(app.stored('translations')).toMatchObject([
    { translatedText: translated, isFavourite: true },
  ]);
  expect(app.stored('cards')).toMatchObject([{ back: translated }]);
  expect(screen.getByText('Español')).toBeOnTheScreen();
});

test('cut off, it keeps what it has and resumes when the connection is back', async () => {
  const app = await openPhrasebook();
  let allowed = 30;
  failWhen(app, 'unreachable', () => allowed-- <= 0);
  await press('Save for offline');
  await app.setOnline(false);
  expect(
    screen.getByText(`30 of ${PHRASES.length} phrases saved`),
  ).toBeOnTheScreen();
  expect(control('Save the rest')).toBeDisabled();

  allowed = PHRASES.length - 30;
  await app.setOnline(true);
  expect(screen.getByText('Ready with no connection')).toBeOnTheScreen();
});

test('a phrase that the model cannot manage is reported, and the rest are saved', async () => {
  const app = await openPhrasebook();
  failWhen(app, 'bad_model_output', ({ text }) => text === 'Hello.');
  await press('Save for offline');
  expect(screen.getByText("1 phrase couldn't be translated")).toBeOnTheScreen();
  expect(app.stored('phrases')).toHaveLength(PHRASES.length - 1);
});

test('cut off in the background, it resumes on return', async () => {
  const app = await openPhrasebook();
  app.backend.translate.mockRejectedValueOnce(new BackendError('timeout'));
  await press('Save for offline');
  await setForeground(true);
  expect(app.stored('phrases')).toHaveLength(PHRASES.length);
});

test('it is not called saved if the phone could not store it', async () => {
  const app = await openPhrasebook();
  app.keyValue.setMany.mockRejectedValue(new Error('disk full'));
  await press('Save for offline');
  expect(screen.getByText("Couldn't save to this phone")).toBeOnTheScreen();
});

test('saved afresh, it is the same records, so neither Undo nor a backup doubles it', async () => {
  const app = await openPhrasebook();
  await press('Save for offline');
  const first = app.stored('phrases');
  await press('Delete phrasebook');
  await press('Save for offline');
  expect(app.stored('phrases')).toEqual(first);
});

test("phrases are in the user's own language, and each side follows its direction", async () => {
  const app = await openPhrasebook({
    settings: { nativeLang: 'de', target: 'ar' },
  });
  app.backend.translate.mockImplementation(async ({ target }) =>
    translateReply(target === 'de' ? 'Hallo.' : 'مرحبا.'),
  );
  await press('Save for offline');
  expect(app.stored('phrases')[0]).toMatchObject({
    sourceText: 'Hallo.',
    sourceLang: 'de',
    translatedText: 'مرحبا.',
    targetLang: 'ar',
  });
  expect(screen.getAllByText('مرحبا.')[0]).toHaveStyle({ textAlign: 'right' });
});

test('it says when the phone has no offline voice', async () => {
  await openPhrasebook({ settings: { target: 'th' } });
  expect(screen.getByText(/no offline Thai voice/)).toBeOnTheScreen();
});
