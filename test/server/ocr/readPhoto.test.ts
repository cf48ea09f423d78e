import { crc32 } from 'node:zlib';
import { ApiError } from '@wayword/contract/errors';
import { LIMITS } from '@wayword/contract/limits';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { decodePhoto } from '../../../server/src/engines/ocr/picture';
import { readPhoto } from '../../../server/src/jobs/ocr';
import { renderSign } from '../../support/renderSign';

const FORMATS = ['jpeg', 'png', 'webp'];
const context = { signal: new AbortController().signal };
const signAs = format => renderSign(['Way out'], { format });

async function expectRefusal(image, code) {
  const withEngine = vi.fn();
  await expect(readPhoto(withEngine, { image }, context)).rejects.toMatchObject(
    { code },
  );
  expect(withEngine).not.toHaveBeenCalled();
}

describe('readPhoto', () => {
  it.each(FORMATS)(
    'hands a %s file and its language to the engine',
    async format => {
      const image = await signAs(format);
      const read = vi.fn(async () => ({ text: 'Way out' }));
      const reply = await readPhoto(
        work => work({ read }),
        { image, lang: 'en' },
        context,
      );
      expect(reply).toEqual({ text: 'Way out' });
      expect(read).toHaveBeenCalledWith(image, { lang: 'en', ...context });
    },
  );

  it('accepts a motion photo, whose video follows the picture', async () => {
    const image = Buffer.concat([await signAs('jpeg'), Buffer.alloc(5000, 7)]);
    expect(await readPhoto(async () => 'read', { image }, context)).toBe(
      'read',
    );
  });

  it.each(FORMATS)('refuses a %s file that is cut short', async format => {
    const image = await signAs(format);
    for (const length of [0, 20, image.length >> 1, image.length - 12]) {
      await expectRefusal(image.subarray(0, length), 'bad_request');
    }
  });

  it('refuses other kinds of file, even those that sharp can read', async () => {
    await expectRefusal(Buffer.from('not a photo'), 'unsupported_media');
    await expectRefusal(
      Buffer.from('<svg width="9" height="9"/>'),
      'unsupported_media',
    );
    await expectRefusal(
      await sharp(await signAs('png'))
        .gif()
        .toBuffer(),
      'unsupported_media',
    );
  });

  it('refuses too many bytes', async () => {
    await expectRefusal(
      Buffer.concat([await signAs('jpeg')], LIMITS.imageBytes + 1),
      'too_large',
    );
  });

  it('refuses a small file that claims too many pixels', async () => {
    const bomb = await signAs('png');
    bomb.writeUInt32BE(30_000, 16);
    bomb.writeUInt32BE(30_000, 20);
    bomb.writeUInt32BE(crc32(bomb.subarray(12, 29)), 29);
    await expectRefusal(bomb, 'too_large');
  });

  it.each(FORMATS)(
    'decodes or clearly refuses a damaged %s file',
    async format => {
      const whole = await signAs(format);
      await fc.assert(
        fc.asyncProperty(
          fc.nat(whole.length - 9),
          fc.uint8Array({ minLength: 1, maxLength: 8 }),
          async (at, bytes) => {
            const image = Buffer.from(whole);
            image.set(bytes, at);
            const outcome = await readPhoto(
              work => work({ read: decodePhoto }),
              { image },
              context,
            ).catch(error => error);
            expect(outcome instanceof ApiError || outcome.width > 0).toBe(true);
          },
        ),
        { seed: 1, numRuns: 30 },
      );
    },
  );
});

describe('decodePhoto', () => {
  it.each([
    ['grey', picture => picture.toColourspace('b-w').png()],
    ['16-bit', picture => picture.toColourspace('rgb16').png()],
    ['CMYK', picture => picture.toColourspace('cmyk').jpeg()],
    ['transparent', picture => picture.ensureAlpha(0.5).png()],
  ])('gives three bytes a pixel for a %s image', async (_, convert) => {
    const { data, width, height } = await decodePhoto(
      await convert(sharp(await signAs('jpeg'))).toBuffer(),
    );
    expect(data).toHaveLength(width * height * 3);
  });
});
