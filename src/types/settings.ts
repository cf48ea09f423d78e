import { languageCode, sourceCode } from '@wayword/contract/fields';
import * as z from 'zod';

export const SPEECH_RATE = { min: 0.5, max: 1.5, step: 0.1 };

export const settingsSchema = z.object({
  defaultSource: sourceCode,
  defaultTarget: languageCode,
  nativeLang: languageCode,
  learningLang: languageCode,
  speechRate: z.number().min(SPEECH_RATE.min).max(SPEECH_RATE.max),
  autoSpeak: z.boolean(),
  historyEnabled: z.boolean(),
  showReadings: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
  /** Empty for the address that the build came with. */
  serverAddress: z.string(),
  accessToken: z.string(),
  /** The pair on the Translate screen. */
  source: sourceCode,
  target: languageCode,
  recentLanguages: z.array(languageCode),
  welcomeDismissed: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export interface BuildSettings {
  /** Empty where the user must name a server. */
  serverAddress: string;
  allowsPlainHttp: boolean;
}
