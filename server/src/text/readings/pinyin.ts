import { customPinyin, pinyin } from 'pinyin-pro';
import { CHINESE_RUN, chineseWords, toChineseScript } from '../chinese';

// Everyday words whose last syllable loses its tone or its vowel.
customPinyin({
  谢谢: 'xiè xie',
  东西: 'dōng xi',
  朋友: 'péng you',
  喜欢: 'xǐ huan',
  名字: 'míng zi',
  时候: 'shí hou',
  多少: 'duō shao',
  便宜: 'pián yi',
  衣服: 'yī fu',
  妈妈: 'mā ma',
  爸爸: 'bà ba',
  哪儿: 'nǎ r',
  这儿: 'zhè r',
  那儿: 'nà r',
  点儿: 'diǎn r',
  会儿: 'huì r',
  玩儿: 'wán r',
});

/** 得 and 地 alone are mostly particles, which the library reads as a verb and a noun. */
function readParticle(word: string, before = '') {
  if (word === '得') {
    return /^$|[我你您他她们还就也都总可]$/.test(before) ? 'děi' : 'de';
  }
  return word === '地' && before.length > 1 ? 'de' : undefined;
}

function readRun(run: string) {
  const syllables = pinyin(run, { type: 'array' });
  return chineseWords(run)
    .map((word, index, words) => {
      const spelt = syllables.splice(0, [...word].length).join(' ');
      return (
        readParticle(word, words[index - 1]) ??
        // Xī'ān is two syllables and xiān one.
        spelt
          .normalize('NFD')
          .replace(/ (?=[aeo])/g, "'")
          .replaceAll(' ', '')
      );
    })
    .join(' ');
}

/** Pinyin with tone marks, word by word. The library's word list is in simplified characters. */
export const readChinese = (text: string) =>
  toChineseScript(text, 'zh').replace(CHINESE_RUN, run => ` ${readRun(run)} `);
