import { screen } from '@testing-library/react-native';
import { card } from '../fakes/cards';
import { NOW, openApp, press, translate } from './harness';

const RECORDS = {
  cards: [card('cat', '猫', { targetLang: 'ja' })],
  reviews: [{ id: '2027-03-09', count: 4 }],
  conversations: [
    { id: 'c', title: 'Ser or estar', createdAt: NOW, updatedAt: NOW },
  ],
};

const backupWith = more =>
  JSON.stringify({
    app: 'wayword',
    format: 1,
    createdAt: NOW,
    settings: {},
    records: RECORDS,
    ...more,
  });

async function openBackups(options) {
  const app = await openApp(options);
  await press('Settings');
  await press('Backup and restore');
  return app;
}

async function offer(app, text) {
  app.documents.file = { name: 'backup.json', text };
  await press('Restore a backup');
}

const settingsOf = app => JSON.parse(app.keyValue.data.get('settings'));

test('a backup moves records and settings to a new phone, but not the token', async () => {
  const old = await openBackups({
    records: RECORDS,
    settings: { speechRate: 0.7, accessToken: 'sesame' },
  });
  await press('Back up everything');
  const { text } = old.documents.file;
  expect(text).not.toContain('sesame');
  screen.unmount();

  const app = await openBackups();
  for (const outcome of [/^3 items added/, /already here/]) {
    await offer(app, text);
    await press('Restore');
    expect(screen.getByText(outcome)).toBeOnTheScreen();
    for (const [kind, records] of Object.entries(RECORDS)) {
      expect(app.stored(kind)).toEqual(records);
    }
  }
  expect(settingsOf(app).speechRate).toBe(0.7);
});

test('a restore never changes the server', async () => {
  const own = { serverAddress: 'https://own.test', accessToken: 'own' };
  const app = await openBackups({ settings: own });
  await offer(
    app,
    backupWith({
      settings: {
        serverAddress: 'https://other.test',
        accessToken: '',
        autoSpeak: true,
      },
    }),
  );
  await press('Restore');
  expect(settingsOf(app)).toMatchObject({ ...own, autoSpeak: true });
});

test('a restored pair does not stand over a result in another', async () => {
  const app = await openApp();
  await translate('good morning');
  await press('Settings');
  await press('Backup and restore');
  await offer(app, backupWith({ settings: { target: 'ja' } }));
  await press('Restore');
  await press('Back');
  await press('Back');
  expect(screen.queryByTestId('result')).toBeNull();
});

test('a bad file is refused with its cause and changes nothing', async () => {
  const app = await openBackups();
  const before = new Map(app.keyValue.data);
  for (const [text, cause] of [
    [backupWith().slice(0, -20), /cut short/],
    [backupWith({ format: 2 }), /newer Wayword/],
    ['[1]', /isn't a Wayword backup/],
    [
      backupWith({ records: { cards: [...RECORDS.cards, { id: 'x' }] } }),
      /damaged \(in its cards\)/,
    ],
  ]) {
    await offer(app, text);
    expect(screen.getByText(cause)).toBeOnTheScreen();
  }
  expect(app.keyValue.data).toEqual(before);
});
