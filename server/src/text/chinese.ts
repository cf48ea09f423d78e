import { Converter } from 'opencc-js';
import { memoize } from './memoize';

type ChineseCode = 'zh' | 'zh-Hant';

export const isChinese = (lang: string): lang is ChineseCode =>
  lang === 'zh' || lang === 'zh-Hant';

const converterTo = memoize((script: ChineseCode) =>
  Converter(
    script === 'zh' ? { from: 'tw', to: 'cn' } : { from: 'cn', to: 'tw' },
  ),
);

/** Changes the characters, never the wording. */
export const toChineseScript = (text: string, script: ChineseCode): string =>
  converterTo(script)(text);
