import type { Level } from '@wayword/contract/fields';
import { languageName } from '@wayword/contract/languages';
import { excerpt } from '../text/fit';
import type { Passage } from '../types/passage';

export const LEVEL_NAMES: Record<Level, string> = {
  A1: 'Beginner: short sentences and the commonest words',
  A2: 'Elementary: everyday topics in simple sentences',
  B1: 'Intermediate: linked ideas on familiar subjects',
  B2: 'Upper intermediate: longer sentences and wider vocabulary',
  C1: 'Advanced: idioms and complex sentences',
};

export const passageTitle = ({ topic, body }: Passage) =>
  excerpt(topic ?? body, 60);

export const passageFacts = ({ lang, level }: Passage) =>
  `${languageName(lang)} · ${level ?? 'Your text'}`;
