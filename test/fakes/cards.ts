/** A new English → Spanish card. */
export const card = (front, back, more = {}) => ({
  id: front,
  front,
  back,
  sourceLang: 'en',
  targetLang: 'es',
  ease: 2.5,
  intervalDays: 0,
  dueAt: '2027-03-01T09:00:00.000Z',
  reviewCount: 0,
  createdAt: '2027-03-01T09:00:00.000Z',
  ...more,
});

export const numberedCards = (count, more = {}) =>
  Array.from({ length: count }, (_, index) =>
    card(`word ${index}`, `palabra ${index}`, more),
  );
