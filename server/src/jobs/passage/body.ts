import type { PassageRequest } from '@wayword/contract/api';
import { ApiError } from '@wayword/contract/errors';
import { languageName, type LanguageCode } from '@wayword/contract/languages';
import type { Segment } from '@wayword/contract/sentences';
import type { Generated } from '../../engines/types';
import { createLoopGuard } from '../tutor/loopGuard';
import { writeUntil } from '../tutor/writeUntil';
import { storyPrompt } from './prompts';
import {
  asPlainText,
  isInLanguage,
  lacksFullStops,
  partsOf,
  sentencesOf,
  foldedWords,
} from './prose';
import type { Step } from './step';
import { withTopic } from './topics';

const MIN_WORDS = 80;
const MAX_WORDS = 150;
const ROUNDS = 6;
/** Room for scripts that take many tokens a word; the word count stops the rest sooner. */
const MAX_TOKENS = 1000;

/** "Here is your story:", or the task said back. */
const PREAMBLE = /^(.{0,120}[:：]|.*CEFR.*)\s*\n/;
const HEADING_OR_BULLET = /^ *(#.*|\*\*[^*\n]*\*\* *$|-{3,}|\d+\. |\* )/gm;
/** A title or a label such as "[Part 2]" has none. */
const CLOSING_MARK = /[\p{Po}\p{Pf}」』]\p{P}*$/u;

/** The whole sentences of a model's story, without what it put around them. */
function storySentences({ text, cutOff }: Generated, lang: LanguageCode) {
  const story = text
    .trim()
    .replace(PREAMBLE, '')
    .replace(HEADING_OR_BULLET, '');
  const sentences = sentencesOf(asPlainText(story, lang).trimStart(), lang);
  return sentences.filter(
    sentence =>
      (sentence.gap || !cutOff) &&
      (lacksFullStops(lang) || CLOSING_MARK.test(sentence.text)),
  );
}

/** Adds the sentences that are new, and ends at the last one that fits. */
function extend(body: string, sentences: Segment[], lang: LanguageCode) {
  let text = body && `${body}\n\n`;
  for (const sentence of sentences) {
    if (foldedWords(text + sentence.text, lang).length > MAX_WORDS) {
      break;
    }
    if (!text.includes(sentence.text)) {
      text += sentence.text + sentence.gap;
    }
  }
  return text.replace(/\s*\n\s*\n/g, '\n\n').trim();
}

export function bodyFault(body: string, lang: LanguageCode) {
  // By halves, to catch a story that drifts into a translation of itself.
  if (!partsOf(body, 2, lang).every(half => isInLanguage(half, lang))) {
    return 'language';
  }
  const { length } = foldedWords(body, lang);
  return length < MIN_WORDS || length > MAX_WORDS ? 'length' : undefined;
}

/** A short story is continued; one that is stuck, or in the wrong language, is begun again. */
export async function writeBody(
  request: PassageRequest,
  { generator, signal, report }: Step,
) {
  const { lang } = request;
  const task = withTopic(request);
  let body = '';
  for (let round = 0; round < ROUNDS; round++) {
    const wordsBefore = foldedWords(body, lang).length;
    const inspect = createLoopGuard();
    const story = await writeUntil(
      generator,
      { prompt: storyPrompt(task, body), maxTokens: MAX_TOKENS, signal },
      text => {
        const words = wordsBefore + foldedWords(text, lang).length;
        report(words / MAX_WORDS);
        return words > MAX_WORDS || inspect(text).isLoop;
      },
    );
    body = extend(body, storySentences(story, lang), lang);
    const fault = bodyFault(body, lang);
    if (!fault) {
      return body;
    }
    if (
      fault === 'language' ||
      foldedWords(body, lang).length === wordsBefore
    ) {
      body = '';
    }
  }
  throw new ApiError(
    'bad_model_output',
    `The tutor could not write ${MIN_WORDS} to ${MAX_WORDS} words of ${languageName(lang)}.`,
  );
}
