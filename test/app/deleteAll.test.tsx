import { screen } from '@testing-library/react-native';
import { RECORD_KINDS } from '../../src/types/records';
import { holdNextCall, translateReply } from '../fakes/backend';
import { asEntries, FORMAT_1 } from '../formats';
import { happen, openApp, openTab, press, translate } from './harness';

test('acceptance 12: Delete all data leaves nothing but settings, even of a reply under way', async () => {
  const app = await openApp({
    entries: { ...asEntries(FORMAT_1), 'cards/cut': '{"front":"sec' },
  });
  expect(RECORD_KINDS.filter(kind => app.stored(kind).length === 0)).toEqual(
    [],
  );
  const call = holdNextCall(app.backend.translate);
  await translate('a secret');
  app.clearTemporaryFiles.mockClear();

  await press('Settings');
  await press('Delete all data');
  expect(screen.getByText(/Your settings stay/)).toBeOnTheScreen();
  await press('Delete everything');
  await happen(() => call.resolve(translateReply('un secreto')));

  expect([...app.keyValue.data.keys()].sort()).toEqual(['format', 'settings']);
  expect(JSON.parse(app.keyValue.data.get('settings'))).toEqual({
    ...FORMAT_1.settings,
    recentLanguages: [],
  });
  expect(app.clearTemporaryFiles).toHaveBeenCalled();
  expect(screen.queryByText(/were set aside/)).toBeNull();
  await press('Back');
  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('');
  expect(screen.queryByText('Recent')).toBeNull();
  await openTab('Saved');
  expect(
    screen.getByText('Star a translation to keep it here.'),
  ).toBeOnTheScreen();
  await openTab('AI Bot');
  expect(screen.getByText(/^Ask about grammar/)).toBeOnTheScreen();
  await openTab('Practice');
  await press(/^Read & Respond/);
  expect(screen.getByText(/^Get a short story/)).toBeOnTheScreen();
});

async function deleteAll() {
  await press('Settings');
  await press('Delete all data');
  await press('Delete everything');
}

test('a phrasebook and a scan under way leave nothing behind', async () => {
  const app = await openApp();
  const phrase = holdNextCall(app.backend.translate);
  const photo = holdNextCall(app.backend.ocr);
  await press(/^Trip phrasebook/);
  await press('Save for offline');
  await openTab('Scan');
  await press('Take photo');
  await deleteAll();
  await happen(() => {
    phrase.resolve(translateReply('Hola.'));
    photo.resolve({ text: 'un secreto' });
  });
  expect([...app.keyValue.data.keys()].sort()).toEqual(['format', 'settings']);
  expect([...app.inUse]).toEqual([]);
  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
});

test('a phone too full to write to can still be emptied', async () => {
  const app = await openApp({ entries: asEntries(FORMAT_1) });
  app.keyValue.setMany.mockRejectedValue(new Error('disk full'));
  await press('Swap languages');
  await deleteAll();
  expect([...app.keyValue.data.keys()].sort()).toEqual(['format', 'settings']);
});
