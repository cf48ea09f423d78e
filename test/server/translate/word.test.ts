import { expect, it } from 'vitest';
import { lookUpWord } from '../../../server/src/jobs/word';
import { runScripted } from './scriptedTranslator';

const run = (...input) => runScripted(lookUpWord, ...input);
const sentence = 'We sat on the bank of the river.';

it('looks a word up in its sentence with one call, and detects from the sentence', async () => {
  const { reply, calls } = run(
    { word: 'bank', sentence, source: 'auto' },
    { bank: 'orilla' },
  );
  expect(await reply).toEqual({ translation: 'orilla' });
  expect(calls).toMatchObject([{ text: 'bank', sentence, source: 'en' }]);
});

it('falls back to the word alone when the model translates the sentence', async () => {
  const script = call => (call.sentence ? 'en la orilla del río' : 'banco');
  expect(await run({ word: 'bank', sentence }, script).reply).toEqual({
    translation: 'banco',
  });
});

it('shortens a very long sentence to the part with the word', async () => {
  const { reply, calls } = run(
    { word: 'bank', sentence: `${'and on, '.repeat(200)}to the bank` },
    { bank: 'banco' },
  );
  await reply;
  expect(calls[0].sentence).toMatch(/^.{0,446}bank$/);
});

it('keeps the other meanings that are new and translate back', async () => {
  const guesses = [
    'reservar',
    'el libro',
    'libros',
    'mesa',
    'tomo / cuaderno',
    'Reservar',
    '<b>obra</b>',
  ];
  const back = {
    reservar: 'to book',
    mesa: 'table',
    tomo: 'Book.',
    cuaderno: 'book of notes',
  };
  const script = ({ text, seed }) => back[text] ?? guesses[seed - 1] ?? 'libro';
  expect(await run({ word: 'book' }, script).reply).toEqual({
    translation: 'libro',
    alternatives: ['reservar', 'tomo'],
  });
});

it('gives both readings', async () => {
  expect(
    await run({ word: '水', source: 'ja', target: 'ru' }, () => 'вода').reply,
  ).toMatchObject({
    romanization: 'voda',
    sourceRomanization: 'mizu',
  });
});

it('refuses a word that keeps coming back several times over', async () => {
  await expect(
    run({ word: 'late' }, () => 'tarde tarde tarde').reply,
  ).rejects.toMatchObject({ code: 'bad_model_output' });
});
