import type { EngineSources } from '../../server/src/engines/types';
import { testOcr } from './ocr';
import { testTranscribe } from './transcribe';
import { testTranslate } from './translate';
import { testTutor } from './tutor';

/** Small real models that run through the same code as the defaults. */
export const testSources: EngineSources = {
  translate: testTranslate,
  ocr: testOcr,
  transcribe: testTranscribe,
  tutor: testTutor,
};
