import { isValidQuestion } from '@wayword/contract/questions';

const good = {
  prompt: '¿Dónde vive Ana?',
  choices: ['En Lima', 'En Quito', 'En Cali', 'En León'],
  correctIndex: 2,
};

describe('isValidQuestion', () => {
  it.each([
    ['plain choices', good.choices],
    ['choices that differ by an accent', ['hablo', 'habló', 'esta', 'está']],
    ['numbers that differ by a sign', ['1.5', '15', '-15', '15%']],
    ['single characters', ['猫', '狗', '鱼', '鸟']],
  ])('accepts %s', (_, choices) => {
    expect(isValidQuestion({ ...good, choices })).toBe(true);
  });

  it.each([
    ['a blank prompt', { prompt: ' \n' }],
    ['three choices', { choices: ['a', 'b', 'c'] }],
    ['five choices', { choices: ['a', 'b', 'c', 'd', 'e'] }],
    ['a blank choice', { choices: ['a', 'b', 'c', ' '] }],
    ['a choice of dots', { choices: ['a', 'b', 'c', '…'] }],
    ['a repeated choice', { choices: ['a', 'b', 'c', 'a'] }],
    ['a repeat in disguise', { choices: ['At  home.', 'b', 'c', ' at home'] }],
    ['a repeat in Turkish capitals', { choices: ['İyi', 'iyi', 'c', 'd'] }],
    ['a repeat composed otherwise', { choices: ['é', 'e\u0301', 'c', 'd'] }],
    ['an index past the end', { correctIndex: 4 }],
    ['a negative index', { correctIndex: -1 }],
    ['a fractional index', { correctIndex: 1.5 }],
  ])('refuses %s', (_, fault) => {
    expect(isValidQuestion({ ...good, ...fault })).toBe(false);
  });
});
