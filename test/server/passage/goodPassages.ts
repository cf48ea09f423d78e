import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

/** Model-written and model-labelled. Each question lists its prompt, its answer, then the wrong choices. */
export const GOOD_PASSAGES = parse(
  readFileSync(new URL('./goodPassages.yaml', import.meta.url), 'utf8'),
).map(({ questions, ...passage }) => ({
  ...passage,
  drafts: questions.map(line => {
    const [question, answer, ...wrong] = line.split(' | ');
    return { question, answer, wrong };
  }),
}));
