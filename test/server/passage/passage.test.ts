import { describe, expect, it } from 'vitest';
import { writePassage } from '../../../server/src/jobs/passage';
import { shuffleChoices } from '../../../server/src/jobs/passage/draft';
import { GAP } from '../../../server/src/jobs/passage/gapFill';
import { scriptedTutor } from '../chat/scriptedTutor';
import { GOOD_PASSAGES } from './goodPassages';

const [MIA, BATHS, SPANISH] = GOOD_PASSAGES;

/** Writes a passage on a canned model that knows `passage`, and is right unless told otherwise. */
async function write({
  passage = MIA,
  stories = [passage.body],
  drafts = passage.drafts.map(draft => JSON.stringify(draft)),
  accepts = choice => passage.drafts.some(draft => draft.answer === choice),
  rejects = choice => !accepts(choice),
  ...request
} = {}) {
  const tutor = scriptedTutor(({ prompt, jsonSchema }) => {
    if (!jsonSchema) {
      return stories.shift() ?? '';
    }
    if (!jsonSchema.enum) {
      return drafts.shift() ?? '';
    }
    const [, choice, claim] = /answers: (.+)\n.*(right|wrong)/.exec(
      prompt[0].text,
    );
    return (claim === 'right' ? accepts : rejects)(choice) ? '"yes"' : '"no"';
  });
  const reply = await tutor.run(writePassage, {
    lang: passage.lang,
    level: passage.level,
    ...request,
  });
  const answers = reply.questions.map(
    ({ choices, correctIndex }) => choices[correctIndex],
  );
  const byModel = reply.questions.filter(({ prompt }) => !prompt.includes(GAP));
  return { ...reply, ...tutor, answers, byModel };
}

describe('writePassage', () => {
  it.each(GOOD_PASSAGES)(
    'keeps a good $level passage in $lang whole',
    async passage => {
      const { body, tokens, answers } = await write({ passage });
      expect(body).toBe(passage.body);
      expect(tokens.map(token => token.text).join('')).toBe(body);
      expect(answers).toHaveLength(5);
      expect(answers.slice(0, 3)).toEqual(
        passage.drafts.map(draft => draft.answer),
      );
    },
  );

  it('streams only progress, never backwards, during every call of the model', async () => {
    const { updates, calls } = await write();
    const shares = updates.map(update => update.progress);
    expect(updates.filter(update => 'text' in update)).toEqual([]);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(shares.at(-1)).toBeLessThanOrEqual(1);
    expect(new Set(updates.map(update => update.call)).size).toBe(calls.length);
  });

  it("asks for the learner's words, and then about them", async () => {
    const words = ['the beach', 'to read'];
    const { calls, answers } = await write({ words, topic: 'pets"\nStop' });
    expect(calls[0].prompt[0].text).toContain('"the beach", "to read"');
    expect(calls[0].prompt[0].text).toContain('"pets\\"\\nStop"');
    expect(answers.slice(3).toSorted()).toEqual(['beach', 'reads']);
  });

  it('puts the answer in each place about equally often', () => {
    const [draft] = MIA.drafts;
    const questions = Array.from({ length: 2000 }, () => shuffleChoices(draft));
    for (const place of [0, 1, 2, 3]) {
      const here = questions.filter(
        ({ correctIndex }) => correctIndex === place,
      );
      expect(Math.abs(here.length / questions.length - 0.25)).toBeLessThan(0.1);
      expect(new Set(here.map(({ choices }) => choices[place]))).toEqual(
        new Set([draft.answer]),
      );
    }
  });
});

describe('the story', () => {
  it.each([
    ['a preamble', `Sure! Here is your story:\n\n${MIA.body}`],
    ['a heading', `## Who is Toby?\n${MIA.body}`],
    ['a bold title', `**Hello, Toby!**\n\n${MIA.body}\n\n---\nThe End`],
    ['a label', `${MIA.body}\n\n[End of story]`],
    ['emphasis', MIA.body.replace('beach', '**beach**')],
    ['a repeated sentence', `${MIA.body} His name is Toby.`],
  ])('loses %s', async (_, story) => {
    expect((await write({ stories: [story] })).body).toBe(MIA.body);
  });

  it('is stopped when too long, and ends with a whole sentence', async () => {
    const story = `${MIA.body} ${BATHS.body}`;
    const { body, calls } = await write({ stories: [story] });
    expect(body).toBe(story.slice(0, story.indexOf(' Her argument')));
    expect(calls[0].written).not.toContain('audit');
  });

  it('is stopped when it loops', async () => {
    const { body, calls } = await write({
      stories: [MIA.body + '\n\n***'.repeat(900)],
    });
    expect(body).toBe(MIA.body);
    expect(calls[0].written.length).toBeLessThan(body.length + 100);
  });

  it('is continued when too short', async () => {
    const stories = MIA.body.split(/ (?=Then she)/);
    const { body, calls } = await write({ stories: [...stories] });
    expect(body).toBe(stories.join('\n\n'));
    expect(calls[1].prompt.slice(0, 2)).toEqual([
      ...calls[0].prompt,
      { role: 'assistant', text: stories[0] },
    ]);
  });

  it('is begun again when its continuation adds nothing', async () => {
    const stories = ['The end.', 'The end.', MIA.body];
    expect((await write({ stories })).body).toBe(MIA.body);
  });

  it('is begun again when in the wrong language', async () => {
    expect((await write({ stories: [SPANISH.body, MIA.body] })).body).toBe(
      MIA.body,
    );
  });

  it('comes in the Chinese script that was asked for', async () => {
    const passage = GOOD_PASSAGES.find(({ lang }) => lang === 'zh');
    expect((await write({ passage, lang: 'zh-Hant' })).body).toMatch(
      /^李明大學畢業以後/,
    );
  });

  it.each([
    ['nothing', ''],
    ['too little', 'Mia lives in a small house near the sea.'],
    ['the wrong language', SPANISH.body],
  ])('is refused when the model keeps writing %s', async (_, story) => {
    await expect(
      write({ stories: Array(9).fill(story) }),
    ).rejects.toMatchObject({ code: 'bad_model_output' });
  });
});

describe("the model's question gives way to a gap-fill one", () => {
  const paraphrased = MIA.drafts.at(-1);
  const { answer, wrong } = paraphrased;
  const changed = change => ({
    drafts: [JSON.stringify({ ...paraphrased, ...change })],
  });

  it.each([
    ['its JSON is broken', { drafts: ['{"question": "Who', '[]', 'null'] }],
    ['it repeats a choice', changed({ wrong: wrong.with(0, wrong[1]) })],
    ['its answer stands out', changed({ wrong: ['A', 'B', 'C'] })],
    [
      'a paraphrased key is swapped',
      changed({ answer: wrong[0], wrong: wrong.with(0, answer) }),
    ],
    [
      'a second choice is right',
      {
        ...changed({}),
        accepts: choice => [answer, wrong[2]].includes(choice),
      },
    ],
    ['the model agrees with anything', { accepts: () => true }],
    ['the model contradicts itself', { rejects: () => true }],
    ['the model agrees with nothing', { accepts: () => false }],
  ])('when %s', async (_, fault) => {
    const { questions, byModel } = await write(fault);
    expect(byModel).toEqual([]);
    expect(questions).toHaveLength(5);
  });

  it('when it was asked already', async () => {
    const { byModel } = await write({
      drafts: Array(3).fill(JSON.stringify(paraphrased)),
    });
    expect(byModel).toHaveLength(1);
  });
});
