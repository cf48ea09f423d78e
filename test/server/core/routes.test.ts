import { LIMITS } from '@wayword/contract/limits';
import { describe, expect, it, vi } from 'vitest';
import { fakeReader } from '../support/fakeEngines';
import { formOf, outcome, PHOTO, REQUESTS } from '../support/client';
import { startFakeServer } from '../support/fakeServer';

const SECRET = 'zebrasecret';
const over = limit => SECRET.padEnd(limit + 1, 'x');
const said = (role, text = SECRET) => ({ role, text });

it.each([
  [
    '/translate',
    { translatedText: 'La estación está cerca.', detectedLang: 'en' },
  ],
  ['/word', { translation: 'casa' }],
  [
    '/tokens',
    { tokens: expect.arrayContaining([{ text: 'amigo', isWord: true }]) },
  ],
  ['/chat', { reply: 'Say "hola". It means hello.' }],
  ['/ocr', { text: 'SALIDA' }],
  ['/transcribe', { text: 'One ticket', detectedLang: 'en' }],
])('answers %s', async (route, reply) => {
  const server = await startFakeServer();
  const response = await server.post(route);
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(await outcome(response)).toMatchObject({ status: 200, ...reply });
});

it.each([
  ['/translate', { text: undefined }, 400, 'text: missing'],
  ['/translate', { text: ' \n' }, 400, 'must not be blank'],
  ['/translate', { text: { [SECRET]: 1 } }, 400, 'text'],
  ['/translate', { target: undefined }, 400, 'target: missing'],
  ['/translate', { target: 7 }, 400, 'target'],
  ['/translate', { target: SECRET }, 422, 'target'],
  ['/translate', { target: 'auto' }, 422, 'target'],
  ['/translate', { likely: [SECRET] }, 422, 'likely.0'],
  ['/translate', { likely: Array(100_000).fill(0) }, 413, 'too many'],
  ['/translate', { text: over(LIMITS.text) }, 413, '2000'],
  ['/word', { word: over(LIMITS.word) }, 413, '100'],
  ['/chat', { messages: [] }, 400, 'messages'],
  ['/chat', { messages: [said(SECRET)] }, 400, 'role'],
  ['/chat', { messages: [said('user'), said('assistant')] }, 400, 'user'],
  ['/chat', { messages: Array(21).fill(said('user')) }, 413, '20'],
  [
    '/chat',
    { messages: [said('user', over(LIMITS.userMessage))] },
    413,
    '1000',
  ],
  ['/passage', { level: SECRET }, 400, 'level'],
  ['/passage', { topic: over(LIMITS.topic) }, 413, '100'],
  ['/ocr', { lang: SECRET }, 422, 'lang'],
  ['/ocr', { image: SECRET }, 400, 'must be a file'],
  ['/ocr', { second: PHOTO }, 413, 'one file'],
  ['/transcribe', { audio: PHOTO }, 415, 'WAV'],
])(
  'refuses a bad request to %s (%#) without quoting it',
  async (route, changes, status, hint) => {
    const server = await startFakeServer();
    const refusal = await outcome(server.post(route, changes));
    expect(refusal).toMatchObject({
      status,
      message: expect.stringContaining(hint),
    });
    expect(refusal.message).not.toContain(SECRET);
    expect(refusal.message.length).toBeLessThan(120);
  },
);

it.each([
  ['/translate', 'application/json', `{"text": ${SECRET}`, 'bad_request'],
  ['/translate', 'application/json', '', 'bad_request'],
  ['/translate', 'text/plain', SECRET, 'unsupported_media'],
  [
    '/translate',
    `multipart/form-data; boundary=${SECRET}`,
    SECRET,
    'unsupported_media',
  ],
  ['/ocr', 'application/json', '{}', 'unsupported_media'],
  ['/ocr', 'multipart/form-data', SECRET, 'bad_request'],
  [`/${SECRET}`, 'application/json', '{}', 'not_found'],
  [`/${SECRET}%zz`, 'application/json', '{}', 'bad_request'],
])('refuses %s as %s with "%s"', async (route, type, body, code) => {
  const server = await startFakeServer();
  const headers = { 'content-type': type };
  const refusal = await outcome(server.post(route, {}, { headers, body }));
  expect(refusal.code).toBe(code);
  expect(refusal.message).not.toContain(SECRET);
});

describe('uploads', () => {
  it.each([
    ['ja', 'ja'],
    ['auto', undefined],
    ['', undefined],
  ])('hand on the bytes, and a later field "%s" as %s', async (sent, lang) => {
    const read = vi.fn(async () => ({ text: '' }));
    const server = await startFakeServer({ ocr: fakeReader(read) });
    await server.post('/ocr', { lang: sent });
    expect(read).toHaveBeenCalledWith(PHOTO, {
      lang,
      signal: expect.anything(),
    });
  });

  it.each([
    [0, 200],
    [1, 413],
    [5_000_000, 413],
  ])('that are %i bytes over the limit get %i', async (extra, status) => {
    const server = await startFakeServer();
    const image = Buffer.concat([PHOTO], LIMITS.imageBytes + extra);
    expect((await server.post('/ocr', { image })).status).toBe(status);
    expect((await server.post('/ocr')).status).toBe(200);
  });

  it('name the field that is missing', async () => {
    const server = await startFakeServer();
    const body = formOf({ photo: PHOTO });
    expect(await outcome(server.post('/ocr', {}, { body }))).toMatchObject({
      status: 400,
      message: 'image: missing.',
    });
  });
});

it('describes every route, forms included', async () => {
  const server = await startFakeServer();
  const { paths } = await outcome(server.get('/openapi.json'));

  expect(Object.keys(paths).sort()).toEqual(
    [...Object.keys(REQUESTS), '/health'].sort(),
  );
  expect(
    paths['/ocr'].post.requestBody.content['multipart/form-data'].schema,
  ).toMatchObject({
    required: ['image'],
    properties: {
      image: { type: 'string', format: 'binary' },
      lang: { enum: expect.arrayContaining(['ja']) },
    },
  });
  expect(
    paths['/translate'].post.responses[200].content['application/json'].schema
      .required,
  ).toEqual(['translatedText', 'detectedLang']);
});
