import { fireEvent, screen } from '@testing-library/react-native';
import { card, numberedCards } from '../fakes/cards';
import {
  control,
  openApp,
  openCards,
  openSlowly,
  pickLanguage,
  press,
  translate,
  type,
  wait,
} from './harness';

const LEARNT = {
  intervalDays: 8,
  reviewCount: 3,
  dueAt: '2027-03-15T12:00:00.000Z',
};

async function writeCard(front, back) {
  await press('Add card');
  await type('Front side', front);
  await type('Back side', back);
  await press('Save');
}

test('a translation becomes a card in one tap, which Undo takes back', async () => {
  const app = await openApp();
  await translate('Where is the station?');
  await press('Add to cards');
  expect(app.stored('cards')).toMatchObject([
    {
      front: 'Where is the station?',
      back: '¿Dónde está la estación?',
      translationId: app.stored('translations')[0].id,
      ease: 2.5,
      intervalDays: 0,
    },
  ]);
  await press('Undo');
  expect(app.stored('cards')).toEqual([]);
});

test('two taps while the cards still load make one card', async () => {
  const app = await openSlowly({ cards: [card('cat', 'gato')] });
  await translate('good morning');
  await press('Add to cards');
  await press('Add to cards');
  await app.finishLoading();
  expect(app.stored('cards')).toHaveLength(2);
});

test('a translation that is too long opens the editor uncut', async () => {
  const app = await openApp();
  const long = 'far '.repeat(60).trim();
  await translate(long);
  await press('Add to cards');
  expect(screen.getByLabelText('Front side')).toHaveDisplayValue(long);
  await press('Save');
  expect(
    screen.getByText('The front is over 200 characters'),
  ).toBeOnTheScreen();
  expect(app.stored('cards')).toEqual([]);
});

test('the editor needs both sides and two languages, and guards what was typed', async () => {
  const app = await openCards([]);
  await writeCard(' bread ', ' ');
  expect(screen.getByText('The back is required')).toBeOnTheScreen();
  await type('Back side', 'pain');
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await press('Cancel');
  await pickLanguage(/^Back language/, 'English');
  await press('Save');
  expect(screen.getByText('Choose two different languages')).toBeOnTheScreen();
  expect(app.stored('cards')).toEqual([]);
  await pickLanguage(/^Back language/, 'French');
  await press('Save');
  expect(screen.getByText('English → French')).toBeOnTheScreen();
  expect(app.stored('cards')).toMatchObject([
    { front: 'bread', back: 'pain', targetLang: 'fr' },
  ]);
});

test.each([
  ['ilaç', 'İlaç'],
  ['ışık', 'Işık'],
])(
  '%s is found by %s, and updating it keeps its schedule',
  async (front, again) => {
    const app = await openCards([
      card(front, 'old', {
        ...LEARNT,
        sourceLang: 'tr',
        sentence: 'Bir cümle.',
      }),
    ]);
    await type('Search cards', again);
    expect(screen.getByText('old')).toBeOnTheScreen();
    await writeCard(again, 'new');
    expect(screen.getByText('Card exists — update it?')).toBeOnTheScreen();
    await press('Update');
    expect(app.stored('cards')).toMatchObject([
      { ...LEARNT, id: front, back: 'new', sentence: 'Bir cümle.' },
    ]);
  },
);

test('a long press edits a card, dropping a reading that no longer fits, or deletes it', async () => {
  const app = await openCards([
    card('cat', '猫', { ...LEARNT, targetLang: 'ja', backReading: 'neko' }),
  ]);
  fireEvent(screen.getByText('cat'), 'longPress');
  await wait();
  await press('Edit');
  await type('Back side', '子猫');
  await press('Save');
  expect(screen.getByText('子猫')).toBeOnTheScreen();
  expect(app.stored('cards')).toMatchObject([LEARNT]);
  expect(app.stored('cards')[0]).not.toHaveProperty('backReading');
  await press('More for cat');
  await press('Delete');
  expect(app.stored('cards')).toEqual([]);
});

test('choosing a deck filters the list', async () => {
  await openCards([
    card('cat', 'gato'),
    card('dog', 'Hund', { targetLang: 'de' }),
  ]);
  await press(/English → German/, 'radio');
  expect(screen.getByText('Hund')).toBeOnTheScreen();
  expect(screen.queryByText('gato')).toBeNull();
});

test('acceptance 10: three cards are too few for a quiz', async () => {
  await openCards(numberedCards(3));
  await press('Quiz');
  expect(screen.getByText('Add at least 4 cards to quiz')).toBeOnTheScreen();
});

test('a quiz is scored offline and reschedules nothing', async () => {
  const app = await openCards(numberedCards(4));
  await app.setOnline(false);
  await press('Quiz');
  for (const slip of [1, 0, 0, 0]) {
    const asked = Number(screen.getByText(/^word \d$/).props.children.at(-1));
    await press(`palabra ${(asked + slip) % 4}`);
    expect(control(`palabra ${asked}, correct`)).toBeOnTheScreen();
    await press(/^(Next|See score)$/);
  }
  expect(screen.getByText('3/4 correct')).toBeOnTheScreen();
  expect(app.stored('cards')).toEqual(numberedCards(4));
});

test('Ask tutor opens a chat about the card', async () => {
  await openCards([card('cat', 'gato')]);
  await press('More for cat');
  await press('Ask tutor');
  expect(screen.getByText('cat (gato)')).toBeOnTheScreen();
});
