import { plainText, quotedPhrases } from '../../src/tutor/replyText';

test.each([
  [
    '**Examples:**\n1. **Tengo frío** – I am cold',
    [['Tengo frío', 'I am cold']],
  ],
  [
    'Say "por favor" (please) or *gracias*.',
    [
      ['por favor', 'please'],
      ['gracias', ''],
    ],
  ],
  ['**“Hola”** - "Hello"', [['Hola', 'Hello']]],
  ['「ありがとう」と言います。', [['ありがとう', '']]],
  ["* It's plain, isn't it?", []],
])('the phrases quoted in %j', (reply, phrases) => {
  expect(
    quotedPhrases(reply).map(({ phrase, meaning }) => [phrase, meaning]),
  ).toEqual(phrases);
});

test('plain text has no marks and no entities', () => {
  expect(plainText('# Ser\n**soy** & `eres` <3')).toBe('Ser\nsoy & eres <3');
});
