/** Code, English name, own name, usual region, and scripts with the usual one first. */
const TABLE = [
  ['af', 'Afrikaans', 'Afrikaans', 'ZA', ['Latin']],
  ['sq', 'Albanian', 'Shqip', 'AL', ['Latin']],
  ['am', 'Amharic', 'አማርኛ', 'ET', ['Ethiopic']],
  ['ar', 'Arabic', 'العربية', 'EG', ['Arabic']],
  ['hy', 'Armenian', 'Հայերեն', 'AM', ['Armenian']],
  ['as', 'Assamese', 'অসমীয়া', 'IN', ['Bengali']],
  ['az', 'Azerbaijani', 'Azərbaycanca', 'AZ', ['Latin']],
  ['ba', 'Bashkir', 'Башҡорт', 'RU', ['Cyrillic']],
  ['eu', 'Basque', 'Euskara', 'ES', ['Latin']],
  ['be', 'Belarusian', 'Беларуская', 'BY', ['Cyrillic']],
  ['bn', 'Bengali', 'বাংলা', 'BD', ['Bengali']],
  ['bg', 'Bulgarian', 'Български', 'BG', ['Cyrillic']],
  ['my', 'Burmese', 'မြန်မာ', 'MM', ['Myanmar']],
  ['ca', 'Catalan', 'Català', 'ES', ['Latin']],
  ['zh', 'Chinese (Simplified)', '简体中文', 'CN', ['Han']],
  ['zh-Hant', 'Chinese (Traditional)', '繁體中文', 'TW', ['Han']],
  ['hr', 'Croatian', 'Hrvatski', 'HR', ['Latin']],
  ['cs', 'Czech', 'Čeština', 'CZ', ['Latin']],
  ['da', 'Danish', 'Dansk', 'DK', ['Latin']],
  ['nl', 'Dutch', 'Nederlands', 'NL', ['Latin']],
  ['en', 'English', 'English', 'US', ['Latin']],
  ['eo', 'Esperanto', 'Esperanto', '', ['Latin']],
  ['et', 'Estonian', 'Eesti', 'EE', ['Latin']],
  ['tl', 'Filipino', 'Filipino', 'PH', ['Latin']],
  ['fi', 'Finnish', 'Suomi', 'FI', ['Latin']],
  ['fr', 'French', 'Français', 'FR', ['Latin']],
  ['gl', 'Galician', 'Galego', 'ES', ['Latin']],
  ['ka', 'Georgian', 'ქართული', 'GE', ['Georgian']],
  ['de', 'German', 'Deutsch', 'DE', ['Latin']],
  ['el', 'Greek', 'Ελληνικά', 'GR', ['Greek']],
  ['gu', 'Gujarati', 'ગુજરાતી', 'IN', ['Gujarati']],
  ['ht', 'Haitian Creole', 'Kreyòl ayisyen', 'HT', ['Latin']],
  ['he', 'Hebrew', 'עברית', 'IL', ['Hebrew']],
  ['hi', 'Hindi', 'हिन्दी', 'IN', ['Devanagari']],
  ['hu', 'Hungarian', 'Magyar', 'HU', ['Latin']],
  ['is', 'Icelandic', 'Íslenska', 'IS', ['Latin']],
  ['id', 'Indonesian', 'Bahasa Indonesia', 'ID', ['Latin']],
  ['ga', 'Irish', 'Gaeilge', 'IE', ['Latin']],
  ['it', 'Italian', 'Italiano', 'IT', ['Latin']],
  ['ja', 'Japanese', '日本語', 'JP', ['Kana', 'Han']],
  ['jv', 'Javanese', 'Basa Jawa', 'ID', ['Latin']],
  ['kn', 'Kannada', 'ಕನ್ನಡ', 'IN', ['Kannada']],
  ['kk', 'Kazakh', 'Қазақ тілі', 'KZ', ['Cyrillic']],
  ['km', 'Khmer', 'ខ្មែរ', 'KH', ['Khmer']],
  ['ko', 'Korean', '한국어', 'KR', ['Hangul']],
  ['ku', 'Kurdish', 'Kurdî', 'TR', ['Latin']],
  ['ky', 'Kyrgyz', 'Кыргызча', 'KG', ['Cyrillic']],
  ['lo', 'Lao', 'ລາວ', 'LA', ['Lao']],
  ['lv', 'Latvian', 'Latviešu', 'LV', ['Latin']],
  ['lt', 'Lithuanian', 'Lietuvių', 'LT', ['Latin']],
  ['lb', 'Luxembourgish', 'Lëtzebuergesch', 'LU', ['Latin']],
  ['mk', 'Macedonian', 'Македонски', 'MK', ['Cyrillic']],
  ['mg', 'Malagasy', 'Malagasy', 'MG', ['Latin']],
  ['ms', 'Malay', 'Bahasa Melayu', 'MY', ['Latin']],
  ['ml', 'Malayalam', 'മലയാളം', 'IN', ['Malayalam']],
  ['mt', 'Maltese', 'Malti', 'MT', ['Latin']],
  ['mr', 'Marathi', 'मराठी', 'IN', ['Devanagari']],
  ['mn', 'Mongolian', 'Монгол', 'MN', ['Cyrillic']],
  ['ne', 'Nepali', 'नेपाली', 'NP', ['Devanagari']],
  ['no', 'Norwegian', 'Norsk', 'NO', ['Latin']],
  ['nn', 'Norwegian Nynorsk', 'Norsk nynorsk', 'NO', ['Latin']],
  ['or', 'Odia', 'ଓଡ଼ିଆ', 'IN', ['Oriya']],
  ['ps', 'Pashto', 'پښتو', 'AF', ['Arabic']],
  ['fa', 'Persian', 'فارسی', 'IR', ['Arabic']],
  ['pl', 'Polish', 'Polski', 'PL', ['Latin']],
  ['pt', 'Portuguese', 'Português', 'BR', ['Latin']],
  ['pa', 'Punjabi', 'ਪੰਜਾਬੀ', 'IN', ['Gurmukhi']],
  ['ro', 'Romanian', 'Română', 'RO', ['Latin']],
  ['ru', 'Russian', 'Русский', 'RU', ['Cyrillic']],
  ['sa', 'Sanskrit', 'संस्कृत भाषा', 'IN', ['Devanagari']],
  ['gd', 'Scottish Gaelic', 'Gàidhlig', 'GB', ['Latin']],
  ['sr', 'Serbian', 'Српски', 'RS', ['Cyrillic', 'Latin']],
  ['sd', 'Sindhi', 'سنڌي', 'PK', ['Arabic']],
  ['si', 'Sinhala', 'සිංහල', 'LK', ['Sinhala']],
  ['sk', 'Slovak', 'Slovenčina', 'SK', ['Latin']],
  ['sl', 'Slovenian', 'Slovenščina', 'SI', ['Latin']],
  ['so', 'Somali', 'Soomaali', 'SO', ['Latin']],
  ['es', 'Spanish', 'Español', 'ES', ['Latin']],
  ['su', 'Sundanese', 'Basa Sunda', 'ID', ['Latin']],
  ['sw', 'Swahili', 'Kiswahili', 'TZ', ['Latin']],
  ['sv', 'Swedish', 'Svenska', 'SE', ['Latin']],
  ['tg', 'Tajik', 'Тоҷикӣ', 'TJ', ['Cyrillic']],
  ['ta', 'Tamil', 'தமிழ்', 'IN', ['Tamil']],
  ['tt', 'Tatar', 'Татар', 'RU', ['Cyrillic']],
  ['te', 'Telugu', 'తెలుగు', 'IN', ['Telugu']],
  ['th', 'Thai', 'ไทย', 'TH', ['Thai']],
  ['bo', 'Tibetan', 'བོད་སྐད་', 'CN', ['Tibetan']],
  ['tr', 'Turkish', 'Türkçe', 'TR', ['Latin']],
  ['tk', 'Turkmen', 'Türkmen dili', 'TM', ['Latin']],
  ['uk', 'Ukrainian', 'Українська', 'UA', ['Cyrillic']],
  ['ur', 'Urdu', 'اردو', 'PK', ['Arabic']],
  ['ug', 'Uyghur', 'ئۇيغۇرچە', 'CN', ['Arabic']],
  ['uz', 'Uzbek', 'Oʻzbekcha', 'UZ', ['Latin']],
  ['vi', 'Vietnamese', 'Tiếng Việt', 'VN', ['Latin']],
  ['cy', 'Welsh', 'Cymraeg', 'GB', ['Latin']],
  ['yi', 'Yiddish', 'ייִדיש', 'UA', ['Hebrew']],
] as const;

/** ISO 639-1, plus `zh-Hant`. */
export type LanguageCode = (typeof TABLE)[number][0];
export type Script = (typeof TABLE)[number][4][number];

/** Asks the server to detect the language. No record stores it. */
export const AUTO = 'auto';
export type SourceCode = LanguageCode | typeof AUTO;

export interface Language {
  code: LanguageCode;
  name: string;
  nativeName: string;
  /** Chooses among voices and recognisers; empty for a language with no home. */
  region: string;
  scripts: readonly [Script, ...Script[]];
}

export const LANGUAGES: readonly Language[] = TABLE.map(
  ([code, name, nativeName, region, scripts]) => ({
    code,
    name,
    nativeName,
    region,
    scripts,
  }),
);

export const LANGUAGE_CODES = LANGUAGES.map(language => language.code);

const BY_CODE = new Map<string, Language>(
  LANGUAGES.map(language => [language.code, language]),
);

export const isLanguageCode = (code: string): code is LanguageCode =>
  BY_CODE.has(code);

export const languageOf = (code: LanguageCode) => BY_CODE.get(code) as Language;

export const languageName = (code: LanguageCode) => languageOf(code).name;

/** Older or sibling codes that devices and models still use. */
const ALIASES = new Map([
  ['iw', 'he'],
  ['in', 'id'],
  ['ji', 'yi'],
  ['jw', 'jv'],
  ['nb', 'no'],
  ['fil', 'tl'],
  ['cmn', 'zh'],
]);

/** Our code for a tag such as `pt_BR`, `iw-IL` or `zh-TW`. */
export function codeOfLocale(tag: string): LanguageCode | undefined {
  const [first = '', ...rest] = tag.toLowerCase().split(/[-_#]+/);
  const code = ALIASES.get(first) ?? first;
  if (
    code === 'zh' &&
    !rest.includes('hans') &&
    rest.some(part => ['hant', 'tw', 'hk', 'mo'].includes(part))
  ) {
    return 'zh-Hant';
  }
  return isLanguageCode(code) ? code : undefined;
}
