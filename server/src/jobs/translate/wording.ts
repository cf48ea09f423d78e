import { languageOf } from '@wayword/contract/languages';
import type { LanguageCode, Script } from '@wayword/contract/languages';
import type { TranslationTask } from '../../engines/types';
import { cutAround, spansOf } from '../../text/literals';
import type { Span } from '../../text/literals';
import { capitalise } from '../../text/words';

/** A text as it is put to the model, and the way back from the model's reply. */
interface Wording {
  text: string;
  restore(reply: string): string;
}
export type Rewording = (
  text: string,
  pair: Record<'source' | 'target', LanguageCode>,
) => Wording;

const unchanged = (text: string): Wording => ({
  text,
  restore: reply => reply,
});

/** Applies the steps in order, and undoes them in reverse. */
export const reword = (task: TranslationTask, steps: Rewording[]) =>
  steps.reduce((outer, step): Wording => {
    const inner = step(outer.text, task);
    return {
      text: inner.text,
      restore: reply => outer.restore(inner.restore(reply)),
    };
  }, unchanged(task.text));

/** Whether the text ends as a sentence does, unlike a word, a sign or a dish. */
export const isSentence = (text: string) =>
  /[\p{Sentence_Terminal}…;][^\p{L}\p{N}]*$/u.test(text);

const PLACEHOLDER = /[{｛] ?([A-Z]) ?[}｝]/giu;
const NAMES = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Hides spans behind placeholders such as {A}, which models copy as they are. */
export const hide =
  (find: (text: string) => Span[]): Rewording =>
  text => {
    const hidden: string[] = [];
    // Text that looks like a placeholder is hidden too, so that it comes back as itself.
    const parts = cutAround(text, [
      ...find(text),
      ...spansOf(text, PLACEHOLDER),
    ]);
    return {
      text: parts
        .map((part, index) =>
          index % 2 && hidden.length < NAMES.length
            ? `{${NAMES[hidden.push(part) - 1]}}`
            : part,
        )
        .join(''),
      restore: reply =>
        reply.replace(
          PLACEHOLDER,
          (found, name) => hidden[NAMES.indexOf(name.toUpperCase())] ?? found,
        ),
    };
  };

/** Models half translate text in capitals. Codes and short acronyms stay as they are. */
export const calmCapitals: Rewording = (text, { target }) => {
  if (
    /[\p{Ll}\p{Lo}]/u.test(text.replaceAll('ß', '')) ||
    !/\p{Lu}{4}|\p{Lu}{2} \p{Lu}{2}/u.test(text)
  ) {
    return unchanged(text);
  }
  const calm = text.replace(/[\p{L}\p{N}{}]+/gu, word =>
    /[\d{]|^I$/.test(word) ? word : word.replaceAll('İ', 'i').toLowerCase(),
  );
  return {
    text: capitalise(calm),
    restore: reply => reply.toLocaleUpperCase(target),
  };
};

const FULL_STOPS: Partial<Record<Script, string>> = {
  Han: '。',
  Kana: '。',
  Thai: '',
  Lao: '',
};
const QUOTED = /^[\p{Quotation_Mark}*]/u;
const WRAPPED =
  /^(?:["“„«「]|\*\*)\s*([^"“”„«»「」]*?)\s*(?:["”“»」]|\*\*)([.。]?)$/;

/** Undoes what models do to the outside of a text: quotes, bold, and a full stop gained or lost. */
export const keepOutline: Rewording = (text, { target }) => ({
  text,
  restore(reply) {
    const bare = QUOTED.test(text)
      ? reply
      : reply.replace(WRAPPED, (_, inner, stop) =>
          isSentence(inner) ? inner : inner + stop,
        );
    if (!isSentence(text)) {
      return bare.replace(/(?<!\.\s?\p{L}?)[.。]$/u, '');
    }
    const stop = FULL_STOPS[languageOf(target).scripts[0]] ?? '.';
    return /[.。]$/.test(text) && /[\p{L}\p{M}\p{N}]$/u.test(bare)
      ? bare + stop
      : bare;
  },
});

/**
 * Quotes show that a sentence is text and not a request. Small letters and a
 * full stop show that a few words are no name.
 */
export const rephrase: Rewording = (text, { target }) => {
  if (isSentence(text)) {
    return unchanged(QUOTED.test(text) ? text : `"${text}"`);
  }
  return {
    text: `${text.replace(/\p{Lu}(?=\p{Ll})/gu, letter => letter.toLowerCase())}.`,
    restore: reply =>
      /^\p{Lu}/u.test(text) ? capitalise(reply, target) : reply,
  };
};
