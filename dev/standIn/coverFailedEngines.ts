import { ENGINE_NAMES, type EngineName } from '@wayword/contract/api';
import type { ApiError } from '@wayword/contract/errors';
import { BackendError } from '../../src/services/backend/BackendError';
import type { Backend, BackendCall } from '../../src/services/backend/types';
import { ANSWERS } from './answers';

/** A backend that answers from the stand-in where the preview's own server could not get a model. */
export function coverFailedEngines(real: Backend, ownAddress: string): Backend {
  const isOwn = (call: BackendCall) => call.server.address === ownAddress;

  const hasFailed = async (engine: EngineName, call: BackendCall) =>
    isOwn(call) &&
    (await real.health(undefined, { ...call, onUpdate: undefined })).engines[
      engine
    ].state === 'failed';

  const cover =
    <Request, Reply>(
      engine: EngineName,
      send: (request: Request, call: BackendCall) => Promise<Reply>,
      answer: (request: Request) => Reply,
    ) =>
    async (request: Request, call: BackendCall) => {
      try {
        return await send(request, call);
      } catch (error) {
        if (
          (error as BackendError).code !== 'not_ready' ||
          !(await hasFailed(engine, call))
        ) {
          throw error;
        }
      }
      try {
        return answer(request);
      } catch (refusal) {
        throw new BackendError('not_ready', (refusal as ApiError).message);
      }
    };

  return {
    tokens: real.tokens,
    translate: cover('translate', real.translate, ANSWERS.translate),
    word: cover('translate', real.word, ANSWERS.word),
    ocr: cover('ocr', real.ocr, ANSWERS.ocr),
    transcribe: cover('transcribe', real.transcribe, ANSWERS.transcribe),
    chat: cover('tutor', real.chat, ANSWERS.chat),
    passage: cover('tutor', real.passage, ANSWERS.passage),
    async health(request, call) {
      const { engines } = await real.health(request, call);
      for (const name of ENGINE_NAMES) {
        if (isOwn(call) && engines[name].state === 'failed') {
          engines[name] = {
            ...engines[name],
            state: 'ready',
            model: 'Canned replies',
          };
        }
      }
      return { engines };
    },
  };
}
