import {
  codeOfLocale,
  languageOf,
  type LanguageCode,
} from '@wayword/contract/languages';

export interface Voice {
  id: string;
  locale: string;
  /** False for a voice that needs the network or is not downloaded. */
  worksOffline: boolean;
  /** Higher is better. */
  quality: number;
}

export type VoiceChoice = Partial<Record<LanguageCode, string>>;

/** These carry a Chinese tag but don't speak Mandarin. */
const CANTONESE = /^zh.*[-_](hk|mo|yue)([-_]|$)/i;

/** The id of the best offline voice for each language that has one. */
export function chooseVoices(voices: Voice[]): VoiceChoice {
  const usable = voices.flatMap(voice => {
    const lang = codeOfLocale(voice.locale);
    if (!lang || !voice.worksOffline || CANTONESE.test(voice.locale)) {
      return [];
    }
    const isHome = voice.locale
      .toUpperCase()
      .split(/[-_]/)
      .slice(1)
      .includes(languageOf(lang).region);
    return [{ ...voice, lang, isHome }];
  });
  usable.sort(
    (a, b) => Number(b.isHome) - Number(a.isHome) || b.quality - a.quality,
  );
  const choice: VoiceChoice = {};
  for (const { lang, id } of usable) {
    choice[lang] ??= id;
  }
  return choice;
}
