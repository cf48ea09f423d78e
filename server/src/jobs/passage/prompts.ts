import type { PassageRequest } from '@wayword/contract/api';
import type { Level } from '@wayword/contract/fields';
import { languageName, type LanguageCode } from '@wayword/contract/languages';
import type { Turn } from '../../engines/types';

/** A small model follows a description better than the name of a level. */
const STYLES: Record<Level, string> = {
  A1: 'very short sentences in the present tense, and only the most common words',
  A2: 'short sentences, simple past and future forms, and everyday words',
  B1: 'linked sentences that give reasons and opinions, and familiar vocabulary',
  B2: 'complex sentences, varied tenses, and some abstract vocabulary',
  C1: 'long, layered sentences, idioms, and precise, uncommon vocabulary',
};

/** These measure a text in characters; each comes to about 110 words. */
const LENGTHS: Partial<Record<LanguageCode, string>> = {
  ja: '270 characters',
  zh: '200 characters',
  'zh-Hant': '200 characters',
};

const user = (...lines: (string | false | undefined)[]): Turn => ({
  role: 'user',
  text: lines.filter(Boolean).join('\n'),
});

/** Asks for a story, or for more of one that is too short `soFar`. */
export function storyPrompt(
  { lang, level, topic, words = [] }: PassageRequest,
  soFar: string,
): Turn[] {
  const name = languageName(lang);
  const length = LENGTHS[lang] ?? '110 words';
  const task = user(
    `Write a story in ${name} of about ${length}, at CEFR level ${level}.`,
    `Use ${STYLES[level]}.`,
    topic && `The story is about ${JSON.stringify(topic)}.`,
    words.length > 0 &&
      `Use each of these words naturally: ${words.map(word => JSON.stringify(word)).join(', ')}.`,
    `Give only the story, in plain ${name} prose, with no title, translation or notes.`,
  );
  return soFar
    ? [
        task,
        { role: 'assistant', text: soFar },
        user(`Continue the story in ${name}. What happens next?`),
      ]
    : [task];
}

/** The passage leads every later prompt, so the model reads it only once. */
const aboutPassage = (body: string, ...lines: string[]) => [
  user(`Story:\n${body}\n`, ...lines),
];

export const questionPrompt = (
  body: string,
  part: string,
  lang: LanguageCode,
) =>
  aboutPassage(
    body,
    `Write one reading question in ${languageName(lang)}, in words no harder than the story's.`,
    'Reply in JSON with "question", its right "answer", and three "wrong" answers.',
    'All four are of one kind and at most eight words long. The wrong ones are false in the story.',
    `Ask about this part: ${part}`,
  );

export const verdictPrompt = (
  body: string,
  { question, choice, claim }: Record<'question' | 'choice' | 'claim', string>,
) =>
  aboutPassage(
    body,
    `Question: ${question}`,
    `A student answers: ${choice}`,
    `According to the story, is the student ${claim}? Reply "yes" or "no".`,
  );
