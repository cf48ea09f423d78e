import { ERROR_STATUS } from '@wayword/contract/errors';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formOf, outcome, REQUESTS } from '../support/client';
import { startFakeServer } from '../support/fakeServer';

const REFUSED = [400, 413, 415, 422];
/** The canned engines' replies may rightly fail the checks, with 502. */
const HANDLED = [...REFUSED, 200, 502];

const bytes = fc.uint8Array({ maxLength: 200 });
const notText = fc.jsonValue().filter(value => typeof value !== 'string');
const oddText = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.constantFrom(
      '\0',
      '\ud800',
      '\u202e',
      '\u200b',
      '\r\n',
      '. ',
      '$&',
      '(',
      '\\',
      '1,0',
      '中',
      'word ',
      '__proto__',
    ),
  ),
});

/** Posts each of `requests`, as arguments to `post`, and expects one of `statuses`. */
async function expectAll(route, requests, statuses) {
  const server = await startFakeServer();
  await fc.assert(
    fc.asyncProperty(requests, async ({ changes, ...init }) => {
      const { status, code } = await outcome(server.post(route, changes, init));
      expect(statuses, server.logs.at(-1)).toContain(status);
      expect(ERROR_STATUS[code] ?? 200).toBe(status);
    }),
    { seed: 8787, numRuns: 40 },
  );
}

describe.each(Object.keys(REQUESTS))('%s', route => {
  it('refuses any bytes under any content type', () => {
    const type = fc.oneof(
      fc.constantFrom('application/json', 'multipart/form-data; boundary=b'),
      fc.string(),
    );
    const headers = fc.record({ 'content-type': type });
    return expectAll(route, fc.record({ body: bytes, headers }), REFUSED);
  });
});

describe.each([
  ['/translate', text => ({ text, source: 'auto' })],
  ['/word', text => ({ word: text, sentence: text, source: 'auto' })],
  ['/tokens', text => ({ text, source: 'auto' })],
  ['/chat', text => ({ messages: [{ role: 'user', text }], about: text })],
  ['/passage', text => ({ topic: text, words: [text] })],
])('%s', (route, withText) => {
  it('refuses JSON of any other shape', () =>
    expectAll(route, fc.record({ body: fc.json() }), REFUSED));

  it('refuses a field of the wrong type', () => {
    const field = fc.constantFrom(...Object.keys(REQUESTS[route]));
    const changes = fc.dictionary(field, notText, { minKeys: 1, maxKeys: 1 });
    return expectAll(route, fc.record({ changes }), REFUSED);
  });

  it('has no fault on odd text', () =>
    expectAll(route, fc.record({ changes: oddText.map(withText) }), HANDLED));
});

describe.each([
  ['/ocr', 'image'],
  ['/transcribe', 'audio'],
])('%s', (route, field) => {
  const file = REQUESTS[route][field];
  const uploads = files =>
    fc.record({ changes: fc.record({ [field]: files }) });

  const cutShort = (whole, least) =>
    fc.nat(whole.length - least).map(length => whole.subarray(0, length));
  const withByteChanged = (whole, within) =>
    fc
      .tuple(fc.nat(within), fc.nat(255))
      .map(([at, value]) => Uint8Array.from(whole).with(at, value));

  async function encodedForm() {
    const form = new Response(formOf(REQUESTS[route]));
    const headers = { 'content-type': form.headers.get('content-type') };
    return {
      headers: fc.constant(headers),
      whole: Buffer.from(await form.arrayBuffer()),
    };
  }

  it('refuses a file of any other kind, or one cut short', () =>
    expectAll(
      route,
      uploads(fc.oneof(bytes, cutShort(file.subarray(0, 44), 1))),
      REFUSED,
    ));

  it('has no fault on a file with a damaged header', () =>
    expectAll(route, uploads(withByteChanged(file, 43)), HANDLED));

  it('refuses a form that is cut short', async () => {
    const { headers, whole } = await encodedForm();
    await expectAll(
      route,
      fc.record({ headers, body: cutShort(whole, 8) }),
      REFUSED,
    );
  });

  it('has no fault on a damaged form', async () => {
    const { headers, whole } = await encodedForm();
    const body = withByteChanged(whole, 150);
    await expectAll(route, fc.record({ headers, body }), HANDLED);
  });
});
