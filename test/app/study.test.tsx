import { screen } from '@testing-library/react-native';
import { card, numberedCards } from '../fakes/cards';
import { control, openCards, press, type, wait } from './harness';

async function rate(rating) {
  await press('Show answer');
  await press(rating);
}

test('acceptance 9: Good is due tomorrow, and Again in 10 minutes', async () => {
  const app = await openCards([
    card('cat', 'gato', { sentence: 'The cat sleeps.' }),
    card('dog', 'perro'),
  ]);
  await app.setOnline(false);
  await press('Study');
  expect(screen.getByText('The cat sleeps.')).toBeOnTheScreen();
  expect(screen.queryByText('gato')).toBeNull();
  expect(screen.queryByLabelText('Speak')).toBeNull();
  await press('cat');
  expect(screen.getByText('gato')).toBeOnTheScreen();
  await press('Good, 1 day');
  await rate('Again, 10 min');
  expect(app.stored('cards')).toMatchObject([
    { intervalDays: 1, dueAt: expect.stringMatching(/^2027-03-11T12:00/) },
    { intervalDays: 0, dueAt: expect.stringMatching(/^2027-03-10T12:10/) },
  ]);
  await press('Done');
  await press('Back');
  expect(control('Word Cards, 0 due')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day streak: 1')).toBeOnTheScreen();
  await wait(600_000);
  expect(control('Word Cards, 1 due')).toBeOnTheScreen();
});

test('a rating writes one card and one tally, and Undo puts both back', async () => {
  const cards = numberedCards(25);
  const app = await openCards(cards);
  await press('Study');
  app.keyValue.setMany.mockClear();
  await rate('Hard, 1 day');
  expect(screen.getByText('1 / 20')).toBeOnTheScreen();
  expect(app.keyValue.setMany.mock.calls.flat().flatMap(Object.keys)).toEqual([
    'cards/word 0',
    expect.stringMatching(/^reviews\//),
  ]);
  await press('Undo last rating');
  expect(screen.getByText('word 0')).toBeOnTheScreen();
  expect(app.stored('cards')).toEqual(cards);
  expect(app.stored('reviews')).toMatchObject([{ count: 0 }]);
});

test('with nothing due, free practice leaves the schedule alone', async () => {
  const cards = [
    card('cat', 'gato', { intervalDays: 9, dueAt: '2027-03-19T09:00:00.000Z' }),
  ];
  const app = await openCards(cards);
  await press('Reverse', 'radio');
  await press('Free practice');
  expect(screen.getByText('gato')).toBeOnTheScreen();
  expect(screen.queryByText('cat')).toBeNull();
  await rate('Again');
  expect(screen.getByLabelText('Again: 1')).toBeOnTheScreen();
  expect(app.stored('cards')).toEqual(cards);
});

test('typing points out a missed accent', async () => {
  await openCards([card('station', 'estación')]);
  await press('Type', 'radio');
  await press('Study');
  await type('Your answer in Spanish', 'estacion');
  await press('Check');
  expect(screen.getByText(/^Mind the accents/)).toBeOnTheScreen();
  expect(screen.getByText('ó')).toHaveStyle({
    textDecorationLine: 'underline',
  });
});

test('listening speaks the foreign side and shows neither until the flip', async () => {
  const app = await openCards([
    card('cat', '猫', { targetLang: 'ja', backReading: 'neko' }),
  ]);
  await press('Listen', 'radio');
  await press('Study');
  expect(app.speaker.speak.mock.calls).toMatchObject([
    [{ text: '猫', voiceId: 'ja-JP' }],
  ]);
  expect(screen.queryByText(/^(cat|猫)$/)).toBeNull();
  await press('Show answer');
  expect(screen.getByText('neko')).toBeOnTheScreen();
});

test('a difficult card can start afresh', async () => {
  const app = await openCards([
    card('cat', 'gato', { intervalDays: 1, ease: 1.3, reviewCount: 9 }),
  ]);
  expect(screen.getByText('Difficult')).toBeOnTheScreen();
  await press('Study');
  await press('Show answer');
  await press('Start afresh');
  expect(app.stored('cards')).toMatchObject([{ intervalDays: 0, ease: 2.5 }]);
});
