import type { TranslateReply, TranslateRequest } from '@wayword/contract/api';
import { AUTO } from '@wayword/contract/languages';
import { isWrittenIn } from '@wayword/contract/scripts';
import { splitSentences } from '@wayword/contract/sentences';
import type { CallContext } from '@wayword/contract/stream';
import type {
  TranslationTask,
  Translator,
  WithEngine,
} from '../../engines/types';
import { detectLanguage, resolveSource } from '../../text/detect';
import { hasProse } from '../../text/literals';
import { readingsOf } from '../../text/readings';
import { splitIntoTokens } from '../../text/words';
import { translateText } from './text';
import { withoutModel } from './withoutModel';

/** A sign may be mostly in the target language, and have lines in another script that are not. */
function sourceOf(request: TranslateRequest) {
  const source = resolveSource(request);
  if (request.source !== AUTO || source !== request.target) {
    return source;
  }
  const foreign = splitSentences(request.text, source)
    .map(({ text }) => text)
    .filter(line => !isWrittenIn(line, source) && hasProse(line))
    .join('\n');
  return foreign ? detectLanguage(foreign, request.likely) : source;
}

export async function translate(
  withEngine: WithEngine<Translator>,
  request: TranslateRequest,
  context: CallContext,
): Promise<TranslateReply> {
  const { text, target } = request;
  const task: TranslationTask = {
    text,
    source: sourceOf(request),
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
