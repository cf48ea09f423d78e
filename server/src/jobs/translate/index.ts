import type { TranslateReply, TranslateRequest } from '@wayword/contract/api';
import type { CallContext } from '@wayword/contract/stream';
import type {
  TranslationTask,
  Translator,
  WithEngine,
} from '../../engines/types';
import { resolveSource } from '../../text/detect';
import { splitIntoTokens } from '../../text/words';
import { readingsOf, withoutModel } from './shared';
import { translateText } from './text';

export async function translate(
  withEngine: WithEngine<Translator>,
  request: TranslateRequest,
  context: CallContext,
): Promise<TranslateReply> {
  const { text, target } = request;
  const task: TranslationTask = {
    text,
    source: resolveSource(request),
    target,
  };
  let translatedText = withoutModel(task);
  if (translatedText === undefined) {
    translatedText = await withEngine(engine =>
      translateText(engine, task, context),
    );
  } else if (task.source !== target) {
    context.onUpdate?.({ text: translatedText });
  }
  return {
    translatedText,
    detectedLang: task.source,
    ...(await readingsOf(task, translatedText)),
    tokens: splitIntoTokens(translatedText, target),
  };
}
