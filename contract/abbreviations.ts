import type { LanguageCode } from './languages';

/** Titles and the like that travel between languages, or that a script gives away. */
const SHARED =
  'mr mrs ms dr prof st jr sr vs nr tel approx ' +
  'др проф ул тел стр гр им пр просп пл пер кв вул буд бул руб грн коп тыс млн млрд св см напр ' +
  'κα κος δρ οδ αγ λεωφ τηλ डॉ डा प्रो श्री ডা ডঃ';

const BY_LANGUAGE: Partial<Record<LanguageCode, string>> = {
  ca: 'sra dra av núm pàg aprox',
  cs: 'ing mgr mudr např tzv tj tzn sv ul nám cca resp',
  da: 'ca hr fr kl kr evt inkl ekskl dvs tlf',
  de: 'ca hr fr bzw evtl ggf inkl exkl zzgl vgl sog str hbf abs bsp dipl ing geb gem max mind mio mrd std min',
  en: 'mt ave blvd rd dept apt capt col gen gov lt sgt sen rep rev hon pres messrs inc ltd corp co incl est fig vol jan feb apr aug sep sept oct nov dec',
  es: 'sra srta sres dra dña ud uds vd vds av avda lic ing núm pág aprox ej sta sto ee dpto',
  fi: 'esim mm ns klo puh ks',
  fr: 'mme mlle mm pr ste av bd boul env cf ex tél apr',
  hr: 'gđa npr tzv tj sv ul br',
  hu: 'kb pl ill ún krt ifj id',
  id: 'jl jln bpk yth sdr rp ir drs',
  it: 'sig sigg dott avv ing arch geom on ca es pag',
  nl: 'dhr mevr mw ir drs ca bijv incl excl evt blz',
  no: 'ca hr kl kr evt inkl ekskl dvs tlf',
  pl: 'ul al pl np tzw tj tzn godz św inż mgr ks im ok tys',
  pt: 'sra srta dra profa av eng exmo exma pág aprox ex sta sto',
  ro: 'dl dna str bd ing aprox',
  sk: 'ing mgr mudr napr tzv tj sv ul nám cca resp',
  sv: 'ca kl kr inkl exkl dvs',
  tr: 'sn doç av cad sok mah apt örn vb',
  vi: 'tp ts bs ths',
};

/** Languages that write "the 4th" as "4.". */
const DOTTED_ORDINALS =
  'cs da de et eu fi hr hu is lb lv nn no pl sk sl sr tr'.split(' ');

/** Whether a full stop after this word belongs to the word. With no language, any language's counts. */
export function isAbbreviation(word: string, lang?: LanguageCode) {
  if (/^\d{1,3}$/.test(word)) {
    return !lang || DOTTED_ORDINALS.includes(lang);
  }
  const own = lang ? BY_LANGUAGE[lang] : Object.values(BY_LANGUAGE).join(' ');
  return `${SHARED} ${own ?? ''}`
    .trim()
    .split(' ')
    .includes(word.toLowerCase());
}
