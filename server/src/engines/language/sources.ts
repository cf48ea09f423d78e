import { access } from 'node:fs/promises';
import path from 'node:path';
import type { EngineSource, Generator, Translator } from '../types';
import {
  DEFAULT_TRANSLATOR,
  DEFAULT_TUTOR,
  type DefaultModel,
} from './defaults';
import { localModel } from './local/generator';
import { generalPrompter } from './prompters/general';
import { hyMtPrompter } from './prompters/hyMt';
import { remoteModel, type RemoteAddress } from './remote';
import { asTranslator, asTutor } from './roles';
import type { LanguageModel } from './types';

export type ModelChoice = { file: string } | RemoteAddress;

const HY_MT_FAMILY = /\b(hy|hunyuan)[-_ ]?mt/i;

const pinned = ({ name, file, traits }: DefaultModel) =>
  localModel(name, async models => (await models.fetch([file]))[0], traits);

function chosen(choice: ModelChoice): LanguageModel {
  if ('url' in choice) {
    return remoteModel(choice);
  }
  const name = path.basename(choice.file);
  return localModel(name, async () => {
    await access(choice.file).catch(cause => {
      throw new Error(`${name} was not found. Check its path.`, { cause });
    });
    return choice.file;
  });
}

export function translatorSource(
  choice?: ModelChoice,
): EngineSource<Translator> {
  const model = choice ? chosen(choice) : pinned(DEFAULT_TRANSLATOR);
  return asTranslator(
    model,
    HY_MT_FAMILY.test(model.name) ? hyMtPrompter : generalPrompter,
  );
}

export const tutorSource = (choice?: ModelChoice): EngineSource<Generator> =>
  asTutor(choice ? chosen(choice) : pinned(DEFAULT_TUTOR));
