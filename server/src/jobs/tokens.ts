import type { TokensReply, TokensRequest } from '@wayword/contract/api';
import { resolveSource } from '../text/detect';
import { splitIntoTokens } from '../text/words';

export function splitWords(request: TokensRequest): TokensReply {
  const detectedLang = resolveSource(request);
  return { tokens: splitIntoTokens(request.text, detectedLang), detectedLang };
}
