import {
  AUTO,
  languageName,
  type SourceCode,
} from '@wayword/contract/languages';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { LanguagePair } from '../types/fields';

const NUMBERS = new Intl.NumberFormat('en');

export const numberLabel = (value: number) => NUMBERS.format(value);

export const countLabel = (count: number, noun: string) =>
  `${numberLabel(count)} ${noun}${count === 1 ? '' : 's'}`;

export const sourceLabel = (code: SourceCode) =>
  code === AUTO ? 'Detect' : languageName(code);

export const pairLabel = ({ sourceLang, targetLang }: LanguagePair) =>
  `${languageName(sourceLang)} → ${languageName(targetLang)}`;

export function dayLabel(moment: string, now = new Date()) {
  return (
    ['Today', 'Yesterday'][differenceInCalendarDays(now, moment)] ??
    format(moment, isSameYear(now, moment) ? 'd MMMM' : 'd MMMM yyyy')
  );
}
