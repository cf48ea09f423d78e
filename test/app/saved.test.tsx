import { screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { translation } from '../fakes/translations';
import {
  control,
  happen,
  openApp,
  openTab,
  press,
  translate,
  type,
  wait,
} from './harness';

const swipe = (text, translationX) =>
  happen(() =>
    fireGestureHandler(getByGestureTestId(`swipe ${text}`), [
      { translationX: 0 },
      { translationX },
    ]),
  );

test('acceptance 4: swiping a favourite away leaves its History copy', async () => {
  const app = await openApp();
  await translate('good morning');
  await press('Favourite');
  await openTab('Saved');
  await swipe('good morning', -30);
  expect(screen.getByText('buenos días')).toBeOnTheScreen();

  await swipe('good morning', -200);
  expect(screen.queryByText('buenos días')).toBeNull();
  await press('History', 'radio');
  expect(screen.getByText('buenos días')).toBeOnTheScreen();
  expect(app.stored('translations')).toMatchObject([
    { isFavourite: false, inHistory: true },
  ]);
});

test('a row can be deleted without a swipe, and Undo brings it back', async () => {
  const app = await openApp({ records: { translations: [translation(1)] } });
  await press('History');
  await press('More for phrase 1');
  await press('Delete');
  expect(app.stored('translations')).toEqual([]);
  await press('Undo');
  expect(app.stored('translations')).toEqual([translation(1)]);
});

test('Undo is withdrawn once its record has changed again', async () => {
  await openApp();
  await translate('good morning');
  await press('History');
  await swipe('good morning', -200);
  await press('Back');
  expect(control('Undo')).toBeOnTheScreen();
  await press('Favourite');
  expect(screen.queryByText('Undo')).toBeNull();
});

test('Clear all asks first, and spares favourites', async () => {
  const app = await openApp({
    records: {
      translations: [translation(1), translation(2, { isFavourite: true })],
    },
  });
  await press('History');
  await press('Clear all');
  await press('Cancel');
  expect(app.stored('translations')).toHaveLength(2);
  await press('Clear all');
  await press('Clear history');
  expect(app.stored('translations')).toEqual([
    translation(2, { isFavourite: true, inHistory: false }),
  ]);
});

test('favourites are searched on both sides, ignoring case and accents', async () => {
  const translations = [
    translation(1, { isFavourite: true }),
    translation(2, { isFavourite: true, translatedText: 'Estación' }),
  ];
  await openApp({ records: { translations } });
  await openTab('Saved');
  await type('Search favourites', 'estacion');
  expect(screen.getByText('phrase 2')).toBeOnTheScreen();
  expect(screen.queryByText('phrase 1')).toBeNull();
});

test('an item reopens on Translate with no call and no new record, also offline', async () => {
  const record = translation(1, {
    sourceText: 'Brot',
    translatedText: 'pain',
    sourceLang: 'de',
    targetLang: 'fr',
  });
  const app = await openApp({ records: { translations: [record] } });
  await app.setOnline(false);
  await press('History');
  await press(/^Brot/);
  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('Brot');
  expect(control('Translate to: French')).toBeOnTheScreen();
  expect(screen.getByText('pain')).toBeOnTheScreen();
  expect(app.backend.translate).not.toHaveBeenCalled();
  expect(app.stored('translations')).toEqual([record]);
});

test('reopening asks before it replaces typed text', async () => {
  await openApp({ records: { translations: [translation(1)] } });
  await type('Text to translate', 'mine');
  await press('History');
  await press(/^phrase 1/);
  await press('Cancel');
  await press('Back');
  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('mine');
});

test('a repeat within 10 s updates the record and keeps its star', async () => {
  const app = await openApp();
  await translate('good morning');
  await press('Favourite');
  await wait(9000);
  await press('Translate');
  expect(app.stored('translations')).toMatchObject([{ isFavourite: true }]);
  await wait(10_001);
  await press('Translate');
  expect(app.stored('translations')).toHaveLength(2);
});

test('with History off, only a star keeps a result', async () => {
  const app = await openApp();
  await press('Settings');
  await press('History', 'switch');
  await press('Back');
  await translate('good morning');
  expect(app.stored('translations')).toEqual([]);
  await press('Favourite');
  expect(app.stored('translations')).toMatchObject([
    { isFavourite: true, inHistory: false },
  ]);
  await press('Remove favourite');
  expect([...app.keyValue.data.values()].join()).not.toContain('good morning');
});
