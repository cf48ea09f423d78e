import { describe, expect, it } from 'vitest';
import { generalPrompter } from '../../../server/src/engines/language/prompters/general';
import { hyMtPrompter } from '../../../server/src/engines/language/prompters/hyMt';

const textOf = task => hyMtPrompter(task).prompt[0].text;

describe("the default translator's prompt", () => {
  it("is its makers' plain form, in one user turn", () => {
    expect(
      hyMtPrompter({
        text: 'Where is the station?',
        source: 'en',
        target: 'es',
      }),
    ).toMatchObject({
      prompt: [
        {
          role: 'user',
          text: 'Translate the following text into Spanish. Note that you should only output the translated result without any additional explanation:\n\nWhere is the station?',
        },
      ],
      repeatPenalty: 1.05,
    });
  });

  it.each([
    ['Gift', 'de', 'German'],
    ['pan 2,50 €', 'es', 'Spanish'],
    ['手紙', 'ja', 'Japanese'],
  ])('names the language of %s as background', (text, source, name) => {
    expect(textOf({ text, source, target: 'en' })).toBe(
      `[Background Information]\nThe source text is in ${name}.\n\nPlease translate the following text into English, taking the provided background information into consideration.\n\n[Source Text]\n${text}`,
    );
  });

  it("gives a word's sentence as background", () => {
    expect(
      textOf({
        text: 'banco',
        sentence: 'Me senté en el banco.',
        source: 'es',
        target: 'en',
      }),
    ).toBe(
      '[Background Information]\nThe source text is in Spanish. It is taken from this sentence:\nMe senté en el banco.\n\nPlease translate the following text into English, taking the provided background information into consideration.\n\n[Source Text]\nbanco',
    );
  });

  it('takes a sentence without spaces for a sentence', () => {
    expect(
      textOf({ text: '请问火车站在哪里？', source: 'zh', target: 'en' }),
    ).toMatch(/^Translate/);
  });

  it.each([
    ['zh', 'Chinese'],
    ['zh-Hant', 'Traditional Chinese'],
    ['kk', 'Cyrillic Kazakh'],
    ['mn', 'Cyrillic Mongolian'],
    ['no', 'Norwegian'],
    ['tl', 'Filipino'],
  ])('calls %s %s, as the model does', (target, name) => {
    expect(textOf({ text: 'It is raining.', source: 'en', target })).toContain(
      `into ${name}. Note`,
    );
  });
});

describe.each([
  ['Hy-MT', hyMtPrompter],
  ['general', generalPrompter],
])("the %s prompter's instruction", (_, prompter) => {
  it.each([
    { text: 'secret' },
    { text: 'a much longer secret text' },
    { text: 'secret', sentence: 'The secret sentence.' },
  ])("starts the prompt and holds no user's text: %j", task => {
    const { prompt, instruction } = prompter({
      ...task,
      source: 'en',
      target: 'fr',
    });
    const [{ text }] = prompt;
    expect(text.startsWith(instruction)).toBe(true);
    expect(text.endsWith(task.text)).toBe(true);
    expect(text).toContain(task.sentence ?? task.text);
    expect(text).toContain('into French');
    expect(instruction).not.toContain('secret');
  });
});
