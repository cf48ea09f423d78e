import { Gemma4ChatWrapper } from 'node-llama-cpp';
import type { ModelFile } from '../../models/types';
import { singleTurnFormat, wrapperFormat } from './local/chatFormats';
import type { Traits } from './local/load';

export interface DefaultModel {
  name: string;
  file: ModelFile;
  traits: Traits;
}

const HY_TOKENS = {
  begin: 120000,
  user: 120006,
  assistant: 120007,
  end: 120020,
};

export const DEFAULT_TRANSLATOR: DefaultModel = {
  name: 'Hy-MT3 1.8B',
  file: {
    repo: 'tencent/Hy-MT3-1.8B-GGUF',
    revision: '4c4370b31f13ccac4ac71133e3a0967c88cc792c',
    file: 'Hy-MT3-1.8B-Q4_K_M.gguf',
    bytes: 1348432160,
    sha256: 'bae6e591103654ff43ef0de7d1492f6e6df1f955505f6bb2cc52e86fc399a942',
  },
  traits: {
    chatFormat: singleTurnFormat(
      [HY_TOKENS.begin, HY_TOKENS.user],
      [HY_TOKENS.assistant],
    ),
    endToken: HY_TOKENS.end,
    // As fast as F16, and 250 MB smaller.
    cacheType: 'Q8_0',
  },
};

export const DEFAULT_TUTOR: DefaultModel = {
  name: 'Gemma 4 E2B',
  file: {
    repo: 'google/gemma-4-E2B-it-qat-q4_0-gguf',
    revision: '675cff42a74c774d6cb76f76d8eacb49b48c9b93',
    file: 'gemma-4-E2B_q4_0-it.gguf',
    bytes: 3349516256,
    sha256: 'fa401b55b07ee70a54c6dae3903c783a6e65064312529ea57175cb5f8dec6634',
  },
  traits: {
    chatFormat: wrapperFormat(new Gemma4ChatWrapper({ reasoning: false })),
    // These open a thought and a tool call.
    banned: ['<|channel>', '<|tool_call>'],
    readsOnDemand: true,
  },
};
