import { ApiError, ERROR_STATUS } from '@wayword/contract/errors';
import type { FastifyError, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { validate } from './validation';

export const MEGABYTE = 1024 * 1024;

/** Room for the boundaries, headers and short fields around the file. */
const ENVELOPE_BYTES = 16 * 1024;
const FORM_LIMITS = { files: 1, parts: 8, fieldSize: 100 };

/** Reads a form of one file and a few short fields into memory, never to disk. */
export async function readUpload<Form>(
  request: FastifyRequest,
  schema: z.ZodType<Form>,
  fileSize: number,
) {
  const tooLarge = () =>
    new ApiError(
      'too_large',
      `Send one file of at most ${fileSize / MEGABYTE} MB.`,
    );
  if (Number(request.headers['content-length']) > fileSize + ENVELOPE_BYTES) {
    throw tooLarge();
  }

  const form: Record<string, unknown> = {};
  try {
    const limits = { ...FORM_LIMITS, fileSize };
    for await (const part of request.parts({ limits })) {
      form[part.fieldname] =
        part.type === 'file' ? await part.toBuffer() : part.value || undefined;
    }
  } catch (error) {
    throw (error as FastifyError).statusCode === ERROR_STATUS.too_large
      ? tooLarge()
      : new ApiError('bad_request', 'The upload is incomplete or malformed.');
  }

  const result = validate(schema, form);
  if ('error' in result) {
    throw result.error;
  }
  return result.value;
}
