import type { LanguageCode, SourceCode } from '@wayword/contract/languages';
import { createContext, useContext } from 'react';
import type { CardContent } from '../types/card';
import type { Phrase } from '../types/translation';

export type LanguageRequest = { title: string; selected: SourceCode } & (
  | { canDetect: true; onPick: (code: SourceCode) => void }
  | { canDetect?: false; onPick: (code: LanguageCode) => void }
);

/** The screens that any feature may open, as plain callbacks. The navigator provides them. */
export interface Links {
  pickLanguage(request: LanguageRequest): void;
  /** Opens the card editor, filled in. With an id, it edits that card. */
  editCard(card: CardContent & { id?: string }): void;
  /** Opens a new chat about a text. */
  askTutor(about: string): void;
  /** Opens a text in the reader, without questions. */
  readText(text: string, source: SourceCode): void;
  /** Shows a phrase full screen. */
  show(phrase: Phrase): void;
  openTranslate(): void;
  openSettings(): void;
  openServerSettings(): void;
}

export const LinksContext = createContext({} as Links);

export const useLinks = () => useContext(LinksContext);
