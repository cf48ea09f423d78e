import { screen } from '@testing-library/react-native';
import { createRecordStorage } from '../../src/services/storage/recordStorage';
import { RECORD_KINDS, RECORD_SCHEMAS } from '../../src/types/records';
import { settingsSchema } from '../../src/types/settings';
import { fakeKeyValue } from '../fakes/keyValue';
import { asEntries, FORMAT_1 } from '../formats';
import { openApp, openTab, press } from './harness';

test.each(Object.entries({ settings: settingsSchema, ...RECORD_SCHEMAS }))(
  'the latest sample has every field of %s',
  (kind, schema) => {
    const fields = Object.entries(FORMAT_1).flatMap(([key, record]) =>
      key.startsWith(kind) ? Object.keys(record) : [],
    );
    expect(new Set(fields)).toEqual(new Set(Object.keys(schema.shape)));
  },
);

test('format 1 is read with every field', async () => {
  const storage = createRecordStorage(
    fakeKeyValue(asEntries(FORMAT_1)),
    jest.fn(),
  );
  const read = { format: 1, settings: await storage.open() };
  for (const kind of RECORD_KINDS) {
    (await storage.readAll(kind)).forEach(
      record => (read[`${kind}/${record.id}`] = record),
    );
  }
  expect(read).toMatchObject(FORMAT_1);
});

test('format 1 shows in the app', async () => {
  await openApp({ entries: asEntries(FORMAT_1) });
  expect(screen.getByText('ありがとう')).toBeOnTheScreen();
  await openTab('Saved');
  expect(screen.getByText('station')).toBeOnTheScreen();
  await openTab('Practice');
  await press(/^Read & Respond/);
  expect(screen.getByText('1/1')).toBeOnTheScreen();
  await openTab('AI Bot');
  await press('Why は?');
  expect(screen.getByText('It marks the topic.')).toBeOnTheScreen();
});
