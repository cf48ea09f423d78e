/** What Wayword uses that npm does not describe. */
export const MODELS = [
  { name: 'Hy-MT3', licence: 'Apache-2.0', owner: 'Tencent' },
  { name: 'Gemma 4', licence: 'Apache-2.0', owner: 'Google' },
  { name: 'Whisper', licence: 'Apache-2.0', owner: 'OpenAI' },
  { name: 'PP-OCR', licence: 'Apache-2.0', owner: 'PaddlePaddle' },
  {
    name: 'Tesseract language data',
    licence: 'Apache-2.0',
    owner: 'the Tesseract authors',
  },
];

/** The word lists that language detection uses. */
export const WORD_LISTS = [
  { name: 'FrequencyWords', licence: 'CC-BY-SA-4.0', owner: 'Hermit Dave' },
  {
    name: 'Wiktionary frequency lists',
    licence: 'CC-BY-SA-4.0',
    owner: 'Wiktionary contributors',
  },
  {
    name: 'OpenSubtitles word counts',
    licence: 'ODC-By-1.0',
    owner: 'OPUS, Helsinki-NLP',
  },
];

/** The main ones that Gradle and CocoaPods link in. */
export const NATIVE_LIBRARIES = [
  {
    name: 'AndroidX and Oboe',
    licence: 'Apache-2.0',
    owner: 'The Android Open Source Project',
  },
  { name: 'Boost', licence: 'BSL-1.0', owner: 'the Boost authors' },
  {
    name: 'double-conversion',
    licence: 'BSD-3-Clause',
    owner: 'the V8 project authors',
  },
  {
    name: 'Folly, fbjni and SoLoader',
    licence: 'Apache-2.0',
    owner: 'Meta Platforms',
  },
  { name: 'glog', licence: 'BSD-3-Clause', owner: 'Google' },
  { name: 'Hermes and Fresco', licence: 'MIT', owner: 'Meta Platforms' },
  { name: 'Kotlin', licence: 'Apache-2.0', owner: 'JetBrains' },
  { name: 'OkHttp and Okio', licence: 'Apache-2.0', owner: 'Square' },
  { name: 'ZIPFoundation', licence: 'MIT', owner: 'Thomas Zoechling' },
];
