import type { LanguageCode } from '@wayword/contract/languages';

const GREETINGS: [LanguageCode, string][] = [
  ['en', 'hello hi hey bye goodbye thanks please sorry yes ok okay'],
  ['es', 'hola adiós adios gracias perdón sí'],
  ['fr', 'bonjour bonsoir salut merci oui'],
  ['de', 'hallo tschüss danke bitte nein'],
  ['it', 'ciao buongiorno buonasera arrivederci grazie prego scusi'],
  ['pt', 'olá oi tchau obrigado obrigada não'],
  ['ru', 'привет здравствуйте пока спасибо пожалуйста да нет'],
];

/** The words that people most often send alone are too short for statistics. */
export function languageOfGreeting(text: string) {
  const word = text.toLowerCase().replace(/\P{L}+/gu, '');
  return GREETINGS.find(([, words]) => words.split(' ').includes(word))?.[0];
}
