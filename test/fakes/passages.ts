import { tokensOf } from './backend';

export const BODY =
  'Ana va al mercado. Quiere darse cuenta del precio de las manzanas.';

export const question = n => ({
  prompt: `Canned question ${n}`,
  choices: ['a', 'b', 'c', 'd'].map(letter => letter + n),
  correctIndex: n,
});

export const passageReply = (questions = [0, 1, 2].map(question)) => ({
  body: BODY,
  tokens: tokensOf(BODY),
  questions,
});
