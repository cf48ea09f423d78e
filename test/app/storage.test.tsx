import { screen } from '@testing-library/react-native';
import { translation } from '../fakes/translations';
import { openApp, press, setForeground, translate } from './harness';

const many = (count, more) =>
  Array.from({ length: count }, (_, n) => translation(n, more));

const failToRead =
  key =>
  ({ keyValue }) => {
    const read = keyValue.getMany.getMockImplementation();
    keyValue.getMany.mockImplementation(keys =>
      keys.includes(key) ? Promise.reject(new Error('I/O error')) : read(keys),
    );
  };

test('megabytes of records survive a restart, and a change writes only its own', async () => {
  const translations = many(1500, {
    sourceText: '語'.repeat(2000),
    translatedText: 'ñ'.repeat(2000),
  });
  const app = await openApp({
    records: { translations },
    settings: { recentLanguages: ['es', 'en'] },
  });
  app.keyValue.setMany.mockClear();
  await translate('good morning');
  expect(
    app.keyValue.setMany.mock.calls.flatMap(([values]) => Object.keys(values)),
  ).toEqual([expect.stringMatching(/^translations\//)]);

  await app.restart();
  expect(app.stored('translations')).toHaveLength(1501);
  expect(screen.queryByText(/couldn't be read/)).toBeNull();
});

test('a damaged record is set aside while the rest load', async () => {
  const truncated = JSON.stringify(translation(9)).slice(0, 40);
  const app = await openApp({
    records: { translations: many(2) },
    entries: { 'translations/cut': truncated },
  });
  expect(screen.getByText(/were set aside/)).toBeOnTheScreen();

  await app.restart();
  expect(screen.getAllByText(/^frase/)).toHaveLength(2);
  expect(screen.queryByText(/were set aside/)).toBeNull();
  expect(app.keyValue.data.get('damaged/translations/cut')).toBe(truncated);
});

test('a row that cannot be read costs only itself, and stays', async () => {
  const app = await openApp({
    records: { translations: many(3) },
    prepare: failToRead('translations/translation-1'),
  });
  expect(screen.getAllByText(/^frase/)).toHaveLength(2);
  expect(app.stored('translations')).toHaveLength(3);
});

test('settings that cannot be read are not written over', async () => {
  const app = await openApp({
    settings: { target: 'ja' },
    prepare: failToRead('settings'),
  });
  await press('Swap languages');
  expect(JSON.parse(app.keyValue.data.get('settings'))).toEqual({
    target: 'ja',
  });
  expect(screen.getByText("Couldn't save to this phone")).toBeOnTheScreen();
  expect(screen.queryAllByText(/Retry|Free some space/)).toHaveLength(0);
});

test.each([
  ['is from a newer version', { entries: { format: '2' } }, /newer Wayword/],
  ['cannot be opened', { prepare: failToRead('format') }, /couldn't be read/],
  [
    'cannot be listed',
    {
      prepare: ({ keyValue }) =>
        keyValue.getAllKeys.mockRejectedValue(new Error('I/O error')),
    },
    /couldn't be read/,
  ],
])(
  'data that %s is left untouched, and translating still works',
  async (_, options, banner) => {
    const app = await openApp({
      records: { translations: many(2) },
      ...options,
    });
    const before = new Map(app.keyValue.data);
    await translate('good morning');
    expect(screen.getByText(banner)).toBeOnTheScreen();
    expect(screen.getByText('buenos días')).toBeOnTheScreen();
    expect(app.keyValue.data).toEqual(before);
  },
);

test.each([
  ['Retry', () => press('Retry')],
  ['coming back to the app', () => setForeground(true)],
])('a failed write is shown, and %s saves it', async (_, retry) => {
  const app = await openApp();
  const write = app.keyValue.setMany.getMockImplementation();
  app.keyValue.setMany.mockRejectedValue(new Error('disk full'));
  await translate('good morning');
  expect(screen.getByText("Couldn't save to this phone")).toBeOnTheScreen();

  app.keyValue.setMany.mockImplementation(write);
  await retry();
  expect(app.stored('translations')).toMatchObject([
    { sourceText: 'good morning' },
  ]);
});
