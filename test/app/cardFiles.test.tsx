import { screen } from '@testing-library/react-native';
import { card } from '../fakes/cards';
import { control, openCards, press } from './harness';

async function previewFile(file) {
  const app = await openCards([]);
  app.documents.file = { name: 'words.csv', ...file };
  await press('Import cards');
  await press('Choose a file');
  return app;
}

test('an import is previewed, turned round, spread out as known, and undone', async () => {
  const app = await previewFile({
    text: 'French;English\nchat;cat\nchien;dog\npain;',
  });
  await press('1 skipped', 'radio');
  expect(screen.getByText('Row 4: pain')).toBeOnTheScreen();
  expect(app.stored('cards')).toEqual([]);
  await press(/^Column 1/);
  await press('Column 2');
  await press('I know these', 'switch');
  await press('Import 2 cards');
  expect(app.stored('cards')).toMatchObject([
    {
      front: 'cat',
      back: 'chat',
      sourceLang: 'en',
      targetLang: 'fr',
      intervalDays: 7,
    },
    { front: 'dog', intervalDays: 15 },
  ]);
  expect(control('Free practice')).toBeOnTheScreen();
  await press('Import and export');
  await press('Undo last import');
  expect(app.stored('cards')).toEqual([]);
});

test('a refused file says why, and pasting still works', async () => {
  const app = await previewFile({ bytes: Buffer.from('niño,child', 'latin1') });
  expect(screen.getByText(/isn't UTF-8 text/)).toBeOnTheScreen();
  app.clipboard.text = 'child\tniño';
  await press('Paste');
  await press('Import 1 card');
  expect(screen.getByText('niño')).toBeOnTheScreen();
});

test('an import that cannot be written says so, and Retry loses nothing', async () => {
  const app = await previewFile({ text: 'cat,gato' });
  app.keyValue.setMany.mockRejectedValueOnce(new Error('disk full'));
  await press('Import 1 card');
  expect(screen.getByText("Couldn't save to this phone")).toBeOnTheScreen();
  await press('Retry');
  expect(app.stored('cards')).toHaveLength(1);
});

test('an export holds the chosen deck', async () => {
  const app = await openCards([
    card('cat', 'gato'),
    card('dog', 'Hund', { targetLang: 'de' }),
  ]);
  await press(/English → German/, 'radio');
  await press('Import and export');
  await press('Export for Anki');
  expect(app.documents.file.text.split('\n').slice(3)).toEqual([
    '"dog"\t"Hund"\t"English"\t"German"\t""\t""\t""',
    '',
  ]);
});
