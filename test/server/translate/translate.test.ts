import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { translate } from '../../../server/src/jobs/translate';
import { runScripted } from './scriptedTranslator';

const run = (...input) => runScripted(translate, ...input);
const textOf = async (...input) => (await run(...input).reply).translatedText;
const untilAborted = ({ signal }) =>
  new Promise((_, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });

describe('what needs no model', () => {
  it('returns text that is in the target language already, and streams nothing', async () => {
    const text = '¿Cuándo abre la farmacia?';
    const { reply, calls, updates } = run({ text, source: 'auto' });
    expect(await reply).toMatchObject({
      translatedText: text,
      detectedLang: 'es',
    });
    expect([calls, updates]).toEqual([[], []]);
  });

  it.each([
    [
      { text: '12:30 😀 https://example.org/a' },
      '12:30 😀 https://example.org/a',
    ],
    [
      { text: '机场在哪个方向？', source: 'zh', target: 'zh-Hant' },
      '機場在哪個方向？',
    ],
  ])('answers %j by itself', async (request, expected) => {
    const { reply, calls, updates } = run(request);
    expect((await reply).translatedText).toBe(expected);
    expect([calls, updates]).toEqual([[], [expected]]);
  });
});

describe('what the model must not change', () => {
  it.each([
    [
      'line breaks',
      'milk\ntea\n\n- salt\n',
      { milk: 'leche', tea: 'té', salt: 'sal' },
      'leche\nté\n\n- sal\n',
    ],
    [
      'emoji',
      'We won. 🎉 Come home 🏠',
      { 'We won.': 'Ganamos.', 'Come home': 'Ven a casa' },
      'Ganamos. 🎉 Ven a casa 🏠',
    ],
    [
      'addresses',
      'See https://example.org/red-car?a=$& or ask desk@example.org',
      { 'See {A} or ask {B}': 'Pregunta a {B} o mira {A}' },
      'Pregunta a desk@example.org o mira https://example.org/red-car?a=$&',
    ],
    [
      'braces',
      'Type {b} here',
      { 'Type {A} here': 'Escribe {A} aquí' },
      'Escribe {b} aquí',
    ],
    [
      'item numbers and prices',
      '1. Soup ... 4.50\n2. Fish €9',
      { Soup: 'Sopa', Fish: 'Pescado' },
      '1. Sopa ... 4.50\n2. Pescado €9',
    ],
    [
      'capitals',
      'GATE B7 IS CLOSED',
      { 'Gate B7 is closed': 'La puerta B7 está cerrada.' },
      'LA PUERTA B7 ESTÁ CERRADA',
    ],
    [
      'the outline of sentences',
      'Sit down. Eat.',
      { 'Sit down.': '"Siéntate."', 'Eat.': 'Come' },
      'Siéntate. Come.',
    ],
    [
      'the value of a thousand',
      'It is 1,500 m',
      { 'It is 1,500 m': 'Son 1,500 m' },
      'Son 1.500 m',
    ],
  ])('keeps %s', async (_, text, script, expected) => {
    expect(await textOf({ text }, script)).toBe(expected);
  });

  it.each([
    ['1.100.550', '1,100,550'],
    ['250.000.000', '250,000,000'],
    ['1.234,50', '1,234.50'],
    ['612.345.678', '612.345.678'],
    ['10.100.200.250', '10.100.200.250'],
    ['12.05.2027', '12.05.2027'],
    ['example.org/a-1.500', 'example.org/a-1.500'],
  ])('writes a copied German %s as %s in English', async (number, expected) => {
    const request = {
      text: `Hier steht ${number}`,
      source: 'de',
      target: 'en',
    };
    const script = ({ text }) => text.replace('Hier steht', 'It says');
    expect(await textOf(request, script)).toBe(`It says ${expected}`);
  });

  it('regroups the prices that the model never sees', async () => {
    expect(
      await textOf(
        { text: 'Soup 1,500\nFish 2,900' },
        { Soup: 'Sopa', Fish: 'Pescado' },
      ),
    ).toBe('Sopa 1.500\nPescado 2.900');
  });

  it('finds the foreign line of a sign that is mostly in the target language', async () => {
    const english = 'Please keep your ticket until the end of the trip';
    const { reply, calls } = run(
      { text: `${english}\nВыход`, source: 'auto', target: 'en' },
      { Выход: 'Exit' },
    );
    expect(await reply).toMatchObject({
      translatedText: `${english}\nExit`,
      detectedLang: 'ru',
    });
    expect(calls).toHaveLength(1);
  });

  it('spaces sentences as the target language does, and adds readings and words', async () => {
    const script = {
      'Hello.': '你好。',
      'Thanks.': '謝謝。',
      '你好。': 'Hello.',
      '谢谢。': 'Thanks.',
    };
    expect(
      await run({ text: 'Hello. Thanks.', target: 'zh' }, script).reply,
    ).toMatchObject({
      translatedText: '你好。谢谢。',
      romanization: 'nǐhǎo. xièxie.',
      tokens: expect.arrayContaining([{ text: '谢谢', isWord: true }]),
    });
    expect(
      await run({ text: '你好。谢谢。', source: 'auto', target: 'en' }, script)
        .reply,
    ).toMatchObject({
      translatedText: 'Hello. Thanks.',
      detectedLang: 'zh',
      sourceRomanization: 'nǐhǎo. xièxie.',
    });
  });

  it('leaves the line of a sign that is in the target language', async () => {
    const { reply, calls } = run(
      { text: '禁止吸烟\nNo smoking', source: 'zh', target: 'en' },
      () => 'Do not smoke',
    );
    expect((await reply).translatedText).toBe('Do not smoke\nNo smoking');
    expect(calls).toHaveLength(1);
  });

  it('keeps every number or fails, whatever the model says', async () => {
    const word = fc.constantFrom(
      'cuesta',
      'la',
      'sala',
      '{A}',
      '{B}',
      '48',
      '315',
      '84',
      '\n',
      '.',
    );
    const replies = fc.array(
      fc.array(word).map(words => words.join(' ')),
      { minLength: 1 },
    );
    await fc.assert(
      fc.asyncProperty(replies, async outputs => {
        let call = 0;
        const outcome = await textOf(
          { text: 'Room 315 costs 48 a night.' },
          () => outputs[call++ % outputs.length],
        ).then(
          text =>
            text
              .match(/\d+|[{\n]/g)
              .sort()
              .join(),
          error => error.code,
        );
        expect(['315,48', 'bad_model_output']).toContain(outcome);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('other ways', () => {
  it.each([
    [
      'hides a number that was changed',
      'Take bus 48.',
      {
        'Take bus 48.': 'Toma el bus 84.',
        'Take bus {A}.': 'Toma el bus {A}.',
      },
      'Toma el bus 48.',
    ],
    [
      'quotes a question that was answered',
      'Are you open?',
      { 'Are you open?': 'Sí.', '"Are you open?"': '«¿Está abierto?»' },
      '¿Está abierto?',
    ],
    [
      'asks again for a word that was echoed',
      'Bread',
      { 'bread.': 'pan.' },
      'Pan',
    ],
    [
      'asks again for a word that was doubled',
      'late',
      { late: 'tarde tarde', 'late.': 'tarde.' },
      'tarde',
    ],
    [
      'works around an address that keeps being lost',
      'Write to a@example.org today.',
      { 'Write to': 'Escribe a', 'today.': 'hoy.' },
      'Escribe a a@example.org hoy.',
    ],
    [
      'goes clause by clause',
      'If it rains, we stay.',
      { 'If it rains': 'Si llueve', 'we stay.': 'nos quedamos.' },
      'Si llueve, nos quedamos.',
    ],
  ])('%s', async (_, text, script, expected) => {
    expect(await textOf({ text }, script)).toBe(expected);
  });

  it('samples after a reply that was cut off', async () => {
    const script = ({ temperature }) =>
      temperature ? 'Hace frío.' : { text: 'Hace', cutOff: true };
    expect(await textOf({ text: 'It is cold.' }, script)).toBe('Hace frío.');
  });

  it('goes through English, but only when nothing else worked', async () => {
    const request = { text: 'Unsinn', source: 'de', target: 'th' };
    const { reply, calls } = run(
      request,
      ({ text, source, target }) =>
        ({ 'de en': 'nonsense', 'en th': 'ไร้สาระ' })[`${source} ${target}`] ??
        text,
    );
    expect((await reply).translatedText).toBe('ไร้สาระ');
    expect(calls.findIndex(({ target }) => target === 'en')).toBe(
      calls.length - 2,
    );
    await expect(textOf(request)).rejects.toMatchObject({
      code: 'unsupported_language',
      message: expect.stringContaining('from German into Thai'),
    });
    await expect(textOf(request, () => '')).rejects.toMatchObject({
      code: 'bad_model_output',
    });
  });

  it('gives up on hundreds of clauses after a few calls', async () => {
    const { reply, calls } = run({ text: 'so, '.repeat(500) }, () => '');
    await expect(reply).rejects.toMatchObject({ code: 'bad_model_output' });
    expect(calls.length).toBeLessThan(20);
  });

  it('lets a name stand, and does not sample for another', async () => {
    const script = ({ text, temperature }) => (temperature ? 'Coche' : text);
    expect(await textOf({ text: 'Taxi' }, script)).toBe('Taxi');
  });

  it('leaves a stubborn row of a menu as it is, but not most rows', async () => {
    const request = { text: 'Tea 2.00\nHaggis 9.00\nMilk 1.50', target: 'ru' };
    expect(await textOf(request, { Tea: 'Чай', Milk: 'Молоко' })).toBe(
      'Чай 2.00\n[Haggis] 9.00\nМолоко 1.50',
    );
    await expect(textOf(request, { Tea: 'Чай' })).rejects.toMatchObject({
      code: 'bad_model_output',
    });
  });

  it('fails on a stubborn sentence without repeating it, and stops the rest', async () => {
    const { reply, calls, updates } = run(
      { text: 'Hello. I am allergic. Goodbye.' },
      call => {
        const known = { 'Hello.': 'Hola.' };
        return call.text === 'Goodbye.'
          ? untilAborted(call)
          : (known[call.text] ?? '');
      },
    );
    await expect(reply).rejects.toMatchObject({
      code: 'bad_model_output',
      message: expect.not.stringContaining('allergic'),
    });
    expect(updates).toEqual(['Hola. ']);
    expect(calls[2].signal.aborted).toBe(true);
  });
});

describe('streaming', () => {
  it('asks for all sentences at once, repeats once, and sends them in order', async () => {
    const answer = {};
    const { reply, calls, updates } = run(
      { text: 'Go. Stop. Go.' },
      ({ text }) => new Promise(resolve => (answer[text] = resolve)),
    );
    await settle();
    expect(calls.map(call => call.text)).toEqual(['Go.', 'Stop.']);
    answer['Stop.']('Para.');
    await settle();
    expect(updates).toEqual([]);
    answer['Go.']('Ve.');
    expect((await reply).translatedText).toBe('Ve. Para. Ve.');
    expect(updates).toEqual(['Ve. ', 'Para. ', 'Ve.']);
  });

  it('leaves the engine room for others beside a thousand lines', async () => {
    const lines = Array.from({ length: 1000 }, (_, index) =>
      String.fromCodePoint(0xac00 + index),
    );
    const client = new AbortController();
    const { reply, calls } = run(
      { text: lines.join('\n'), source: 'ko' },
      untilAborted,
      client.signal,
    );
    await settle();
    expect(calls).toHaveLength(24);
    client.abort();
    await expect(reply).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('shows signs of life, but no unchecked text, while a sentence takes long', async () => {
    vi.useFakeTimers({ toFake: ['performance'] });
    onTestFinished(() => vi.useRealTimers());
    const { reply, updates } = run({ text: 'Go away.' }, ({ onText }) => {
      for (const token of 'Vete.') {
        vi.advanceTimersByTime(2000);
        onText(token);
      }
      return 'Vete.';
    });
    await reply;
    expect(updates).toEqual([undefined, undefined, 'Vete.']);
  });

  it('stops when the client leaves', async () => {
    const client = new AbortController();
    const { reply } = run({ text: 'Go. Stop.' }, untilAborted, client.signal);
    client.abort();
    await expect(reply).rejects.toMatchObject({ name: 'AbortError' });
  });
});
