export const translation = (n, more = {}) => ({
  id: `translation-${n}`,
  sourceText: `phrase ${n}`,
  translatedText: `frase ${n}`,
  sourceLang: 'en',
  targetLang: 'es',
  origin: 'text',
  isFavourite: false,
  inHistory: true,
  createdAt: new Date(Date.UTC(2027, 2, 1, 12, 0, n)).toISOString(),
  ...more,
});
