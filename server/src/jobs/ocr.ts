import type { OcrReply } from '@wayword/contract/api';
import { ApiError } from '@wayword/contract/errors';
import type { LanguageCode } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import type { CallContext } from '@wayword/contract/stream';
import sharp from 'sharp';
import type { TextReader, WithEngine } from '../engines/types';

const JPEG_SCAN = Buffer.of(0xff, 0xda);
const JPEG_END = Buffer.of(0xff, 0xd9);

/** How each accepted kind of file begins, in hex, and how to see that its end is there. */
const FORMATS = [
  {
    signature: /^ffd8ff/,
    // Phones append other data, such as a motion photo's video, after the end.
    isWhole: (file: Buffer) => file.includes(JPEG_END, file.indexOf(JPEG_SCAN)),
  },
  {
    signature: /^89504e470d0a1a0a/,
    isWhole: (file: Buffer) => file.includes('\0\0\0\0IEND'),
  },
  {
    signature: /^52494646.{8}57454250/,
    isWhole: (file: Buffer) => file.length >= file.readUInt32LE(4) + 8,
  },
];

/** Decodes no pixels, and shows sharp no format that we don't accept. */
async function checkImage(file: Buffer) {
  if (file.length === 0) {
    throw new ApiError('bad_request', 'The image is empty.');
  }
  if (file.length > LIMITS.imageBytes) {
    throw new ApiError(
      'too_large',
      `The image is over ${LIMITS.imageBytes / 2 ** 20} MB.`,
    );
  }
  const start = file.toString('hex', 0, 12);
  const format = FORMATS.find(({ signature }) => signature.test(start));
  if (!format) {
    throw new ApiError(
      'unsupported_media',
      'The image must be a JPEG, PNG or WebP file.',
    );
  }
  const header = await sharp(file, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => undefined);
  if (header && header.width * header.height > LIMITS.imagePixels) {
    throw new ApiError(
      'too_large',
      `The image is over ${LIMITS.imagePixels / 1e6} megapixels.`,
    );
  }
  if (!header || !format.isWhole(file)) {
    throw new ApiError('bad_request', 'The image is damaged or cut short.');
  }
}

export async function readPhoto(
  withEngine: WithEngine<TextReader>,
  { image, lang }: { image: Uint8Array; lang?: LanguageCode },
  { signal }: CallContext,
): Promise<OcrReply> {
  await checkImage(Buffer.from(image.buffer, image.byteOffset, image.length));
  return withEngine(reader => reader.read(image, { lang, signal }));
}
