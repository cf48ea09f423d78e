import { writesSpaces } from '@wayword/contract/scripts';
import { gapIn } from '@wayword/contract/sentences';
import type { TranslationTask } from '../../engines/types';
import { cutAround, findLiterals, spansOf } from '../../text/literals';
import {
  NOTHING_HIDDEN,
  NUMBERS_HIDDEN,
  PLAIN,
  REPHRASED,
  findLiteralsAndNumbers,
  sampled,
} from './attempt';
import type { Ask, Attempt, Way } from './attempt';
import { checkTranslation } from './checks';
import type { Fault } from './checks/findings';
import { reword } from './wording';

const SAMPLES = [sampled(1, 0.7), sampled(2, 0.7)];

const CLAUSE_END = /[,;:،]\s|[，；：]|\s[–—-]\s/g;
/** More would read as a word list, and each piece costs several calls. */
const MOST_CUTS = 12;

export const isUsable = ({ finding }: Attempt) => !finding || finding.isDoubt;

/** The first that is faultless, or else the first that may be right. */
const best = (attempts: Attempt[]) =>
  attempts.find(({ finding }) => !finding) ?? attempts.find(isUsable);

const checked = (task: TranslationTask, text: string): Attempt => ({
  text,
  finding: checkTranslation(task, text),
});

/** The other ways to word a task, less those that would repeat the first question. */
function newWordings(task: TranslationTask) {
  const asked = (way: Way) => reword(task, way.steps).text;
  return [NOTHING_HIDDEN, NUMBERS_HIDDEN, REPHRASED].filter(
    way => asked(way) !== asked(PLAIN),
  );
}

/** Where to cut a sentence so that the model can't make the same fault again. */
function cutsFor(fault: Fault, text: string) {
  if (fault === 'number') {
    return findLiteralsAndNumbers(text);
  }
  return [
    ...findLiterals(text),
    ...(fault === 'literal' ? [] : spansOf(text, CLAUSE_END)),
  ];
}

/** It reads less well, but what lies between the pieces never reaches the model. */
async function translateInPieces(
  ask: Ask,
  task: TranslationTask,
  fault: Fault,
): Promise<Attempt[]> {
  const cuts = cutsFor(fault, task.text);
  if (cuts.length === 0 || cuts.length > MOST_CUTS) {
    return [];
  }
  const pieces = await Promise.all(
    cutAround(task.text, cuts).map(async (part, index): Promise<Attempt> => {
      const [words] =
        /[¿¡]?\p{L}(?:.*[\p{L}\p{M}\p{N}\p{Sentence_Terminal}])?/u.exec(part) ??
        [];
      if (index % 2 || !words) {
        return { text: part };
      }
      const piece = await tryWays(ask, { ...task, text: words });
      const space = writesSpaces(task.source) ? '' : gapIn(task.target, '');
      return {
        ...piece,
        text: part.replace(words, () => space + piece.text + space),
      };
    }),
  );
  const text = pieces
    .map(piece => piece.text)
    .join('')
    .replace(/ +/g, ' ')
    .trim();
  return pieces.every(isUsable) ? [checked(task, text)] : [];
}

/** The last resort, since English loses gender and politeness on the way. Models know it best. */
async function translateThroughEnglish(
  ask: Ask,
  task: TranslationTask,
): Promise<Attempt[]> {
  if (task.source === 'en' || task.target === 'en') {
    return [];
  }
  const english = await tryWays(ask, { ...task, target: 'en' });
  if (english.finding) {
    return [];
  }
  const onward = await tryWays(ask, {
    ...task,
    text: english.text,
    source: 'en',
  });
  return isUsable(onward) ? [checked(task, onward.text)] : [];
}

/** Asks plainly, and if that goes amiss, in the other ways all at once. */
async function tryWays(ask: Ask, task: TranslationTask): Promise<Attempt> {
  const first = await ask(task, PLAIN);
  if (!first.finding) {
    return first;
  }
  // Left to chance, a model would turn a right "Taxi" into something else.
  const ways = [
    ...newWordings(task),
    ...(first.finding.isDoubt ? [] : SAMPLES),
  ];
  const others = await Promise.all(ways.map(way => ask(task, way)));
  return best([first, ...others]) ?? first;
}

/** The best translation that the model has of one sentence. It may still not be usable. */
export async function translateSentence(
  ask: Ask,
  task: TranslationTask,
): Promise<Attempt> {
  const whole = await tryWays(ask, task);
  if (!whole.finding || whole.finding.isDoubt) {
    return whole;
  }
  return (
    best(await translateInPieces(ask, task, whole.finding.fault)) ??
    best(await translateThroughEnglish(ask, task)) ??
    whole
  );
}
