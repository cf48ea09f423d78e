import { localModel } from '../../server/src/engines/language/local/generator';
import { asTutor } from '../../server/src/engines/language/roles';
import type { ModelStore } from '../../server/src/models/types';
import { derivedFile } from './derivedFile';
import { smolLmAsGguf } from './smolLm';

export const testTutorFile = (models: ModelStore) =>
  derivedFile(models.folder, 'smollm2-135m-instruct-bf16.gguf', () =>
    smolLmAsGguf(models),
  );

/** It writes simple English, and no other language. */
export const testTutor = asTutor(
  localModel('SmolLM2 135M Instruct (test model)', testTutorFile),
);
