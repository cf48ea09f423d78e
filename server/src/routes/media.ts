import multipart from '@fastify/multipart';
import { ocrReply, transcribeReply } from '@wayword/contract/api';
import { sourceCode } from '@wayword/contract/fields';
import { AUTO } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import * as z from 'zod';
import { readPhoto } from '../jobs/ocr';
import { transcribe } from '../jobs/transcribe';
import { replies } from './openapi';
import { respond } from './respond';
import type { JobRoutes } from './types';
import { MEGABYTE, readUpload } from './upload';

/** Holds the longest clip at 96 kHz, 32 bits and two channels. */
const AUDIO_BYTES = 48 * MEGABYTE;
const consumes = ['multipart/form-data'];

const file = (description: string) =>
  z
    .instanceof(Uint8Array, { error: 'must be a file' })
    .meta({ type: 'string', format: 'binary', description });
const lang = sourceCode
  .transform(code => (code === AUTO ? undefined : code))
  .optional();

const photoForm = z.object({ image: file('JPEG, PNG or WebP.'), lang });
const clipForm = z.object({ audio: file('WAV.'), lang });

/** The routes that take a file. */
export const mediaRoutes: JobRoutes = async (app, { slots, queue }) => {
  app.removeAllContentTypeParsers();
  await app.register(multipart);
  // A form is read and checked only once it has a place in the queue, which caps the memory that uploads take.
  app.setValidatorCompiler(() => () => true);

  app.post('/ocr', {
    schema: {
      summary: 'Read the text in a photo',
      consumes,
      body: photoForm,
      response: replies(ocrReply),
    },
    handler: (request, reply) =>
      respond(reply, context =>
        queue('ocr', async () => {
          const form = await readUpload(request, photoForm, LIMITS.imageBytes);
          return readPhoto(slots.ocr.withEngine, form, context);
        }),
      ),
  });

  app.post('/transcribe', {
    schema: {
      summary: 'Write down the speech in a clip',
      consumes,
      body: clipForm,
      response: replies(transcribeReply),
    },
    handler: (request, reply) =>
      respond(reply, context =>
        queue('transcribe', async () => {
          const form = await readUpload(request, clipForm, AUDIO_BYTES);
          return transcribe(slots.transcribe.withEngine, form, context);
        }),
      ),
  });
};
