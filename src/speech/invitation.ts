import type { LanguageCode } from '@wayword/contract/languages';

const ENGLISH = 'Tap the microphone and speak';

const TRANSLATED: Partial<Record<LanguageCode, string>> = {
  ar: 'اضغط على الميكروفون وتحدث',
  bn: 'মাইক্রোফোনে ট্যাপ করে কথা বলুন',
  cs: 'Klepněte na mikrofon a mluvte',
  da: 'Tryk på mikrofonen, og tal',
  de: 'Auf das Mikrofon tippen und sprechen',
  el: 'Πατήστε το μικρόφωνο και μιλήστε',
  es: 'Toque el micrófono y hable',
  fa: 'روی میکروفون بزنید و صحبت کنید',
  fi: 'Napauta mikrofonia ja puhu',
  fr: 'Touchez le micro et parlez',
  he: 'הקישו על המיקרופון ודברו',
  hi: 'माइक पर टैप करें और बोलें',
  hr: 'Dodirnite mikrofon i govorite',
  hu: 'Koppintson a mikrofonra, és beszéljen',
  id: 'Ketuk mikrofon, lalu bicara',
  it: 'Tocca il microfono e parla',
  ja: 'マイクをタップして話してください',
  ko: '마이크를 누르고 말씀하세요',
  nl: 'Tik op de microfoon en spreek',
  no: 'Trykk på mikrofonen og snakk',
  pl: 'Dotknij mikrofonu i mów',
  pt: 'Toque no microfone e fale',
  ro: 'Atingeți microfonul și vorbiți',
  ru: 'Нажмите на микрофон и говорите',
  sv: 'Tryck på mikrofonen och prata',
  th: 'แตะไมโครโฟนแล้วพูด',
  tr: 'Mikrofona dokunun ve konuşun',
  uk: 'Натисніть на мікрофон і говоріть',
  vi: 'Nhấn vào micrô và nói',
  zh: '请点按麦克风后说话',
  'zh-Hant': '請點一下麥克風後說話',
};

/** What greets each person in Face to face, in their own language where we have it. */
export const invitationIn = (lang: LanguageCode) => TRANSLATED[lang] ?? ENGLISH;
