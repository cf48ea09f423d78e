import { codeOfLocale } from '@wayword/contract/languages';
import type { Settings } from '../types/settings';

export function defaultSettings(deviceLocale: string): Settings {
  const nativeLang = codeOfLocale(deviceLocale) ?? 'en';
  return {
    defaultSource: 'en',
    defaultTarget: 'es',
    nativeLang,
    learningLang: nativeLang === 'es' ? 'en' : 'es',
    speechRate: 1,
    autoSpeak: false,
    historyEnabled: true,
    showReadings: true,
    appearance: 'system',
    serverAddress: '',
    accessToken: '',
    source: 'en',
    target: 'es',
    recentLanguages: [],
    welcomeDismissed: false,
  };
}
