import type { LanguageCode } from '@wayword/contract/languages';
import type { CardContent } from '../types/card';
import type { Settings } from '../types/settings';

export type StudyMode = 'flip' | 'reversed' | 'typing' | 'listening';

export interface Side {
  text: string;
  lang: LanguageCode;
  reading?: string;
  /** It holds the front's word, so it shows only with the front. */
  sentence?: string;
}

export interface Sides {
  prompt: Side;
  answer: Side;
  /** Whichever of the two the user is learning. */
  foreign: Side;
}

export const frontOf = (card: CardContent): Side => ({
  text: card.front,
  lang: card.sourceLang,
  reading: card.frontReading,
  sentence: card.sentence,
});

/** Cards run either way, so it is the foreign side that is typed or heard, front or back. */
export function sidesOf(
  card: CardContent,
  mode: StudyMode,
  { nativeLang, learningLang }: Pick<Settings, 'nativeLang' | 'learningLang'>,
): Sides {
  const front = frontOf(card);
  const back = {
    text: card.back,
    lang: card.targetLang,
    reading: card.backReading,
  };
  const isBackForeign =
    back.lang !== nativeLang &&
    (front.lang === nativeLang || back.lang === learningLang);
  const startsWithFront = {
    flip: true,
    reversed: false,
    typing: isBackForeign,
    listening: !isBackForeign,
  }[mode];
  return {
    prompt: startsWithFront ? front : back,
    answer: startsWithFront ? back : front,
    foreign: isBackForeign ? back : front,
  };
}
