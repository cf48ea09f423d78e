import { fireEvent, screen } from '@testing-library/react-native';
import { light } from '../../src/theme';
import { holdNextCall } from '../fakes/backend';
import { card } from '../fakes/cards';
import { BODY, passageReply, question } from '../fakes/passages';
import {
  control,
  front,
  happen,
  NOW,
  openApp,
  openTab,
  pickLanguage,
  press,
} from './harness';

const tapWord = word => happen(() => fireEvent.press(screen.getByText(word)));

async function openPassages(options) {
  const app = await openApp(options);
  app.backend.passage.mockResolvedValue(passageReply());
  await openTab('Practice');
  await press(/^Read & Respond/);
  return app;
}

async function writePassage() {
  await press('New passage');
  await press('Write passage');
}

async function answer(...choices) {
  for (const choice of choices) {
    await press(choice);
    await press(/^(Next|See score)$/);
  }
}

test('acceptance 11: an A2 Spanish passage is answered, and its latest score is listed', async () => {
  const app = await openPassages();
  await writePassage();
  expect(app.backend.passage.mock.lastCall[0]).toEqual({
    lang: 'es',
    level: 'A2',
    words: [],
  });
  expect(screen.getByText(BODY)).toBeOnTheScreen();

  await app.setOnline(false);
  await press('Answer 3 questions');
  await answer('a0', 'a1', 'a2');
  expect(screen.getByText('1/3')).toBeOnTheScreen();
  await press('Retry');
  await answer('a0', 'b1', 'a2');
  await press('Done');
  await press('Back');
  expect(screen.getByText('2/3')).toBeOnTheScreen();
  expect(app.stored('attempts')).toMatchObject([
    { answers: [0, 0, 0], score: 1, total: 3 },
    { answers: [0, 1, 0], score: 2, total: 3 },
  ]);
});

describe('with fewer than 3 valid questions', () => {
  const twoValid = passageReply([
    question(0),
    question(1),
    { ...question(2), choices: ['x', 'X', 'y', 'z'] },
  ]);

  test('it asks once more', async () => {
    const app = await openPassages();
    app.backend.passage.mockResolvedValueOnce(twoValid);
    await writePassage();
    expect(app.stored('questions').map(({ choices }) => choices[0])).toEqual([
      'a0',
      'a1',
      'a2',
    ]);
  });

  test('twice, it shows an error and saves nothing', async () => {
    const app = await openPassages();
    app.backend.passage.mockResolvedValue(twoValid);
    await writePassage();
    expect(app.backend.passage).toHaveBeenCalledTimes(2);
    expect(screen.getByText(/couldn't write good questions/)).toBeOnTheScreen();
    expect(app.stored('passages')).toEqual([]);
  });
});

test('writing shows progress, can be cancelled, and needs a connection', async () => {
  const app = await openPassages();
  const call = holdNextCall(app.backend.passage);
  await writePassage();
  await happen(() => call.onUpdate({ progress: 0.6 }));
  expect(control('Passage written', 'progressbar')).toHaveAccessibilityValue({
    now: 60,
  });
  await press('Cancel');
  expect(call.signal.aborted).toBe(true);
  await app.setOnline(false);
  expect(control('Write passage')).toBeDisabled();
});

test('a passage that arrives under the language picker is there once that closes', async () => {
  const app = await openPassages();
  const call = holdNextCall(app.backend.passage);
  await writePassage();
  await press(/^Language/);
  await happen(() => call.resolve(passageReply()));
  await press('Back');
  expect(screen.getByText(BODY)).toBeOnTheScreen();
});

test('"Use my words" sends due words, then recent ones, and the reader marks them', async () => {
  const cards = [
    card('apple', 'manzana', { createdAt: NOW }),
    card('el mercado', 'market', {
      sourceLang: 'es',
      targetLang: 'en',
      reviewCount: 1,
    }),
    card('Where is the station?', '¿Dónde está la estación?'),
    card('bread', 'Brot', { targetLang: 'de' }),
  ];
  const app = await openPassages({ records: { cards } });
  await writePassage();
  expect(app.backend.passage.mock.lastCall[0].words).toEqual([
    'el mercado',
    'manzana',
  ]);
  expect(screen.getByText('manzanas')).toHaveStyle({
    backgroundColor: light.accentTint,
  });
  expect(screen.getByText('precio')).not.toHaveStyle({
    textDecorationLine: 'underline',
  });
  await press('el mercado');
  expect(screen.getByText('market')).toBeOnTheScreen();
});

test('a selection grows to a phrase, becomes a card, and is then underlined', async () => {
  const app = await openPassages();
  await writePassage();
  await tapWord('darse');
  await press('Include cuenta');
  await press('Add to cards');
  expect(app.stored('cards')).toMatchObject([
    {
      front: 'darse cuenta',
      sentence: 'Quiere darse cuenta del precio de las manzanas.',
      targetLang: 'en',
    },
  ]);
  expect(screen.getByText('cuenta')).toHaveStyle({
    textDecorationLine: 'underline',
  });
});

test('a look-up is kept with its passage, and works offline', async () => {
  const app = await openPassages();
  await writePassage();
  await tapWord('precio');
  await press('Done');
  await app.setOnline(false);
  await tapWord('precio');
  expect(front().getByText('canned: precio')).toBeOnTheScreen();
  expect(app.stored('passages')[0].lookUps).toHaveLength(1);
});

test('deleting a passage deletes its questions and attempts', async () => {
  const app = await openPassages();
  await writePassage();
  await press('Answer 3 questions');
  await answer('a0', 'b1', 'c2');
  await press('Done');
  await press('Delete passage');
  expect(['passages', 'questions', 'attempts'].flatMap(app.stored)).toEqual([]);
});

test('pasted text opens in the reader without questions, is stored only if kept, and can change its language', async () => {
  const app = await openPassages();
  app.clipboard.text = 'مرحبا بالعالم';
  await press('My text');
  await press('Paste');
  await press('Open in reader');
  expect(screen.getByText('مرحبا بالعالم')).toHaveStyle({ textAlign: 'right' });
  expect(app.stored('passages')).toEqual([]);
  await press('Keep this text');
  expect(app.stored('passages')).toMatchObject([{ body: 'مرحبا بالعالم' }]);
  expect(screen.queryByText(/^Answer/)).toBeNull();

  await press('Back');
  await pickLanguage(/^Language/, 'Arabic');
  await press('Open in reader');
  expect(screen.getByText('Arabic · Your text')).toBeOnTheScreen();
});
