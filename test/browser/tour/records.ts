import { addDays, format } from 'date-fns';
import { ANSWERS } from '../../../dev/standIn/answers';
import { card } from '../../fakes/cards';
import { conversation, message } from '../../fakes/chats';
import { translation } from '../../fakes/translations';
import { LONG } from './texts';

const inDays = days => addDays(Date.now(), days).toISOString();
const tokensOf = (text, source) => ANSWERS.tokens({ text, source }).tokens;
const FOREIGN = ['de', 'ar', 'th', 'zh'];

const story = ANSWERS.passage({ lang: 'es', level: 'A2' });
const WORDS = Object.entries({
  mercado: 'market',
  cumpleaños: 'birthday',
  queso: 'cheese',
  manzanas: 'apples',
  abuela: 'grandmother',
  estación: 'station',
  bolsas: 'bags',
  billete: 'ticket',
  farmacia: 'pharmacy',
  cuenta: 'bill',
  llave: 'key',
  playa: 'beach',
});
const DUE_IN = [-2, -1, 0, 1, 1, 1, 2, 3, 3, 4, 6, 6];
const CHAT = [
  'When do I use ser, and when estar?',
  'Both mean “to be”. *Ser* says what something is; *estar* says where or how it is.\n\n- **Soy de Perú.** – I am from Peru.\n- **Estoy en casa.** – I am at home.\n- **Estoy cansada.** – I am tired.',
  'Correct my sentence: Yo soy hambre.',
  '**Tengo hambre.** – I am hungry.\n\nIn Spanish you have hunger, so the verb is *tener*.',
];
const LONG_CHAT = [
  LONG.ar,
  `${FOREIGN.map(lang => `- ${LONG[lang]}`).join('\n')}\n\n| Case | Singular | Plural |\n|-|-|-|\n| Dative | dem Hotel | den Hotels |`,
];

const records = {
  translations: [
    translation(FOREIGN.length, {
      sourceText: 'I need a doctor.',
      translatedText: 'Necesito un médico.',
      origin: 'voice',
      createdAt: inDays(0),
    }),
    ...FOREIGN.map((lang, n) =>
      translation(n, {
        sourceText: LONG.en,
        translatedText: LONG[lang],
        targetLang: lang,
        tokens: tokensOf(LONG[lang], lang),
        isFavourite: n % 2 === 0,
        createdAt: inDays(-n / 2),
      }),
    ),
  ],
  cards: [
    ...WORDS.map(([front, back], n) =>
      card(front, back, {
        sourceLang: 'es',
        targetLang: 'en',
        sentence: story.body
          .split(/(?<=\.)\s+/)
          .findLast(sentence => sentence.includes(front)),
        intervalDays: 3,
        reviewCount: 2,
        dueAt: inDays(DUE_IN[n]),
        createdAt: inDays(-9),
      }),
    ),
    ...[
      ['de', 'ar'],
      ['th', 'zh'],
    ].map(([sourceLang, targetLang]) =>
      card(LONG[sourceLang], LONG[targetLang], {
        sourceLang,
        targetLang,
        createdAt: inDays(-1),
        ease: 1.3,
      }),
    ),
  ],
  reviews: Array.from({ length: 26 }, (_, n) => ({
    id: format(inDays(-n), 'yyyy-MM-dd'),
    count: n === 12 || n === 19 ? 0 : 6 + ((n * 7) % 15),
  })),
  conversations: [
    conversation({ updatedAt: inDays(0) }),
    conversation({ id: 'long', title: LONG.de, updatedAt: inDays(-1) }),
  ],
  messages: [
    ...CHAT.map((text, n) => message(n, { text })),
    ...LONG_CHAT.map((text, n) =>
      message(n + CHAT.length, { text, conversationId: 'long' }),
    ),
  ],
  passages: [
    {
      id: 'story',
      lang: 'es',
      level: 'A2',
      topic: 'At the market',
      body: story.body,
      tokens: story.tokens,
      ownWords: WORDS.slice(0, 4).map(([word]) => word),
      createdAt: inDays(0),
    },
    {
      id: 'own',
      lang: 'ar',
      body: LONG.ar,
      tokens: tokensOf(LONG.ar, 'ar'),
      createdAt: inDays(-1),
    },
  ],
  questions: story.questions.map((question, position) => ({
    ...question,
    id: `question-${position}`,
    passageId: 'story',
    position,
  })),
};

/** What storage holds after a few weeks of use. */
export const USED = Object.fromEntries([
  ['settings', JSON.stringify({ welcomeDismissed: true })],
  ...Object.entries(records).flatMap(([kind, list]) =>
    list.map(record => [`${kind}/${record.id}`, JSON.stringify(record)]),
  ),
]);
