import { createRequire } from 'node:module';
import type * as NodeJieba from '@node-rs/jieba';
import { memoize, once } from 'es-toolkit';
import { Converter } from 'opencc-js';
import { scoreByCharacters } from './detection/han';

type ChineseCode = 'zh' | 'zh-Hant';

export const isChinese = (lang: string): lang is ChineseCode =>
  lang === 'zh' || lang === 'zh-Hant';

const converterTo = memoize((script: ChineseCode) =>
  Converter(
    script === 'zh' ? { from: 'tw', to: 'cn' } : { from: 'cn', to: 'tw' },
  ),
);

/** Changes the characters, never the wording. */
export function toChineseScript(text: string, script: ChineseCode): string {
  const fit = scoreByCharacters(text);
  // The scripts share characters that they use differently: converting again would turn 显著 into 显着.
  const isInScript = fit(script) === 0 && fit('zh') !== fit('zh-Hant');
  return isInScript ? text : converterTo(script)(text);
}

/** A run of Chinese characters, as one group. */
export const CHINESE_RUN = /(\p{sc=Han}+)/gu;

/** The dictionary takes 60 MB, so it waits for the first Chinese text. */
const jieba = once(() => {
  const load = createRequire(import.meta.url);
  const { Jieba }: typeof NodeJieba = load('@node-rs/jieba');
  return Jieba.withDict(load('@node-rs/jieba/dict').dict);
});

/** The dictionary also holds whole phrases: 今天天气, 跑得快. */
function splitPhrase(entry: string) {
  const [, ...parts] =
    /^(..)(..)$/u.exec(entry) ?? /^(.)(得)(.)$/u.exec(entry) ?? [];
  const isWord = (part: string) => jieba().cut(part).length === 1;
  return parts.length > 0 && parts.every(isWord) ? parts : entry;
}

/** Splits a run of either script into words. The dictionary is in simplified characters. */
export function chineseWords(run: string): string[] {
  const characters = [...run];
  return jieba()
    .cut(toChineseScript(run, 'zh'))
    .flatMap(splitPhrase)
    .map(word => characters.splice(0, [...word].length).join(''));
}
