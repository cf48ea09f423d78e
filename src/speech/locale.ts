import {
  codeOfLocale,
  languageOf,
  type LanguageCode,
} from '@wayword/contract/languages';

/** Where recognisers go by another tag. Chinese is fixed, since `zh-HK` would listen for Cantonese. */
const FIXED: Partial<Record<LanguageCode, string>> = {
  no: 'nb-NO',
  tl: 'fil-PH',
  zh: 'zh-CN',
  'zh-Hant': 'zh-TW',
};

/** The locale to listen in. The phone's own language keeps its region, which is the one installed. */
export function listeningLocale(lang: LanguageCode, deviceLocale: string) {
  const ownRegion =
    codeOfLocale(deviceLocale) === lang &&
    deviceLocale.split(/[-_]/).find(part => /^[A-Z]{2}$/.test(part));
  const region = ownRegion || languageOf(lang).region;
  return FIXED[lang] ?? (region ? `${lang}-${region}` : lang);
}
