import { isValidQuestion } from '@wayword/contract/questions';
import { describe, expect, it } from 'vitest';
import { bodyFault } from '../../../server/src/jobs/passage/body';
import { shuffleChoices } from '../../../server/src/jobs/passage/draft';
import { draftFault } from '../../../server/src/jobs/passage/draftChecks';
import { GAP, gapFillDrafts } from '../../../server/src/jobs/passage/gapFill';
import { GOOD_PASSAGES } from './goodPassages';

describe.each(GOOD_PASSAGES)(
  'the $level passage in $lang',
  ({ lang, body, drafts }) => {
    const faultsOf = list =>
      new Set(list.map(draft => draftFault(body, draft, lang)));

    it('passes with all its questions', () => {
      expect(bodyFault(body, lang)).toBeUndefined();
      expect(faultsOf(drafts)).toEqual(new Set([undefined]));
    });

    it('fails at half or twice its length', () => {
      expect(bodyFault(body.slice(0, body.length / 2), lang)).toBe('length');
      expect(bodyFault(`${body} ${body}`, lang)).toBe('length');
    });

    it('fails with the body or a question of any other language', () => {
      const others = GOOD_PASSAGES.filter(other => other.lang !== lang);
      expect(
        others.filter(other => bodyFault(other.body, lang) !== 'language'),
      ).toEqual([]);
      expect(
        others
          .flatMap(other => other.drafts)
          .filter(draft => draftFault(body, draft, lang) !== 'language'),
      ).toEqual([]);
    });

    it('fails with a repeated choice', () => {
      const repeated = drafts.map(draft => ({
        ...draft,
        wrong: draft.wrong.with(1, `${draft.answer}.`),
      }));
      expect(faultsOf(repeated)).toEqual(new Set(['shape']));
    });

    it('fails with a swapped key, where the answer is in its own words', () => {
      const swapped = drafts
        .slice(0, -1)
        .flatMap(({ question, answer, wrong }) =>
          wrong.map((choice, at) => ({
            question,
            answer: choice,
            wrong: wrong.with(at, answer),
          })),
        );
      expect(faultsOf(swapped)).toEqual(new Set(['key']));
    });

    it('gives five gap-fill questions that only their answer completes', () => {
      const questions = gapFillDrafts(body, [], lang)
        .map(shuffleChoices)
        .filter(isValidQuestion);
      expect(questions.length).toBeGreaterThanOrEqual(5);
      for (const { prompt, choices, correctIndex } of questions) {
        const fitting = choices.filter(choice =>
          body.includes(prompt.replace(GAP, choice)),
        );
        expect(fitting).toEqual([choices[correctIndex]]);
      }
    });
  },
);

it('refuses a story that goes on in another language', () => {
  const [english, , spanish] = GOOD_PASSAGES;
  const mixed = `${spanish.body} ${english.body.slice(0, 250)}`;
  expect(bodyFault(mixed, 'es')).toBe('language');
});

it('offers no wrong choice that the passage has in the same place', () => {
  const body =
    'Tom often buys apples here. Tom often buys grapes here. His sister grows tall roses.';
  const [draft] = gapFillDrafts(body, ['apple'], 'en');
  expect(draft.answer).toBe('apples');
  expect(draft.wrong.toSorted()).toEqual(['grows', 'roses', 'sister']);
});
