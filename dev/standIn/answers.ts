import type * as api from '@wayword/contract/api';
import { ApiError } from '@wayword/contract/errors';
import { foldForSearch } from '@wayword/contract/fold';
import {
  AUTO,
  isLanguageCode,
  type SourceCode,
} from '@wayword/contract/languages';
import glossary from './canned/glossary.json';
import passage from './canned/passage.json';
import phrases from './canned/phrases.json';
import tutor from './canned/tutor.json';

const PHRASES: Partial<Record<string, string>>[] = phrases;
const GLOSSARY = new Map(Object.entries(glossary));
const OTHER_MEANINGS = new Map([
  ['banco', ['orilla']],
  ['billete', ['entrada', 'multa']],
]);

/** Those that are held in every one of the stand-in's languages. */
export const SAMPLE_PHRASES = phrases
  .filter(phrase => phrase.th)
  .map(phrase => phrase.en);

function refuse(holds: string): never {
  throw new ApiError(
    'not_ready',
    `Replies are canned in this preview, and it holds ${holds}. Open the strip above for a real model.`,
  );
}

const wordsOf = (text: string) =>
  ` ${foldForSearch(text)
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim()} `;

const tokensOf = (text: string, lang: string) =>
  [...new Intl.Segmenter(lang, { granularity: 'word' }).segment(text)].map(
    part => ({ text: part.segment, isWord: !!part.isWordLike }),
  );

function findPhrase(text: string, source: SourceCode) {
  for (const phrase of PHRASES) {
    const languages =
      source === AUTO ? Object.keys(phrase).filter(isLanguageCode) : [source];
    const lang = languages.find(
      code => phrase[code] && wordsOf(phrase[code]) === wordsOf(text),
    );
    if (lang) {
      return { phrase, lang };
    }
  }
  return refuse('no translation of that');
}

function translate({
  text,
  source,
  target,
}: api.TranslateRequest): api.TranslateReply {
  const { phrase, lang } = findPhrase(text, source);
  const translatedText =
    phrase[target] ?? refuse('that in English, Spanish and Japanese');
  return {
    translatedText,
    detectedLang: lang,
    romanization: phrase[`${target} reading`],
    sourceRomanization: phrase[`${lang} reading`],
    tokens: tokensOf(translatedText, target),
  };
}

/** A photo or a clip can't be looked up, so the answer says what it is. */
const media = () => ({ text: 'This text is canned.' });

/** Canned answers, by route. They are right or refused, and never invented. */
export const ANSWERS = {
  translate,
  ocr: media,
  transcribe: media,

  word({ word, sentence, source, target }: api.WordRequest): api.WordReply {
    const inPassage =
      sentence &&
      passage.body.includes(sentence) &&
      target === 'en' &&
      GLOSSARY.get(word.toLowerCase());
    if (inPassage) {
      return { translation: inPassage };
    }
    const {
      translatedText: translation,
      romanization,
      sourceRomanization,
    } = translate({ text: word, source, target });
    return {
      translation,
      romanization,
      sourceRomanization,
      alternatives: source === 'en' ? OTHER_MEANINGS.get(translation) : [],
    };
  },

  tokens({ text, source }: api.TokensRequest): api.TokensReply {
    const detectedLang =
      source === AUTO ? findPhrase(text, source).lang : source;
    return { detectedLang, tokens: tokensOf(text, detectedLang) };
  },

  chat({ messages }: api.ChatRequest): api.ChatReply {
    const question = wordsOf(messages.at(-1)?.text ?? '');
    const { reply } =
      tutor.find(({ asks }) =>
        asks.every(part => question.includes(wordsOf(part))),
      ) ??
      refuse(
        'only a few answers, such as to “ser or estar?” and the Spanish role-plays',
      );
    return { reply: `${reply}\n\nThis is a canned reply.` };
  },

  passage: ({
    lang,
    level,
    topic = '',
  }: api.PassageRequest): api.PassageReply =>
    lang === 'es' && level === 'A2' && /^$|market|mercado/i.test(topic)
      ? { ...passage, tokens: tokensOf(passage.body, lang) }
      : refuse('one passage: Spanish, A2, with no topic'),
};
