import { Converter } from 'opencc-js';

export type ChineseCode = 'zh' | 'zh-Hant';

export const isChinese = (lang: string): lang is ChineseCode =>
  lang === 'zh' || lang === 'zh-Hant';

const DIRECTIONS = {
  zh: { from: 'tw', to: 'cn' },
  'zh-Hant': { from: 'cn', to: 'tw' },
} as const;

const converters: Partial<Record<ChineseCode, (text: string) => string>> = {};

/** Changes the characters, never the wording. */
export function toChineseScript(text: string, script: ChineseCode): string {
  converters[script] ??= Converter(DIRECTIONS[script]);
  return converters[script](text);
}
