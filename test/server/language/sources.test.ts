import { describe, expect, it, vi } from 'vitest';
import { generalPrompter } from '../../../server/src/engines/language/prompters/general';
import { hyMtPrompter } from '../../../server/src/engines/language/prompters/hyMt';
import {
  asTranslator,
  asTutor,
} from '../../../server/src/engines/language/roles';
import {
  translatorSource,
  tutorSource,
} from '../../../server/src/engines/language/sources';
import { says, startModelServer } from './modelServer';

const load = async source => (await source.prepare()).load();

describe('the choice of model', () => {
  it.each([
    ['Hy-MT3-1.8B-Q4_K_M.gguf', translatorSource],
    ['gemma-4-E2B_q4_0-it.gguf', tutorSource],
  ])('is a pinned %s by default', async (file, source) => {
    const fetch = vi.fn(async () => ['somewhere']);
    await source().prepare({ fetch });
    expect(fetch).toHaveBeenCalledWith([
      expect.objectContaining({
        file,
        revision: expect.stringMatching(/^[\da-f]{40}$/),
        sha256: expect.stringMatching(/^[\da-f]{64}$/),
      }),
    ]);
  });

  it('reports a missing file before the first request', async () => {
    await expect(
      tutorSource({ file: 'no/such.gguf' }).prepare(),
    ).rejects.toThrow('such.gguf was not found');
  });

  it.each([
    ['tencent/Hy-MT3-7B', hyMtPrompter],
    [translatorSource().model, hyMtPrompter],
    ['qwen3:8b', generalPrompter],
  ])('prompts %s in its own way', async (model, prompter) => {
    const { url } = await startModelServer(says('El agua está fría.'));
    expect((await load(translatorSource({ url, model }))).prompter).toBe(
      prompter,
    );
  });
});

describe('the question after loading', () => {
  it.each([
    ['an echo', asTranslator, { text: 'The water is cold.' }],
    [
      'a reply with no end',
      asTranslator,
      { text: 'El agua agua agua', cutOff: true },
    ],
    ['nonsense', asTutor, { text: 'the the the' }],
  ])('fails on %s, and frees the model', async (_, role, answer) => {
    const generator = { generate: async () => answer, dispose: vi.fn() };
    const model = { prepare: async () => async () => generator };
    await expect(load(role(model, generalPrompter))).rejects.toThrow(
      'test question',
    );
    expect(generator.dispose).toHaveBeenCalledOnce();
  });
});
