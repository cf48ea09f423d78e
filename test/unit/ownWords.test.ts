import fc from 'fast-check';
import { findOwnWords } from '@wayword/contract/ownWords';

const split = (text, lang) =>
  Array.from(
    new Intl.Segmenter(lang, { granularity: 'word' }).segment(text),
    piece => ({ text: piece.segment, isWord: piece.isWordLike }),
  );

function marked(lang, words, text) {
  const tokens = split(text, lang);
  return findOwnWords(tokens, words, lang).map(({ from, to }) =>
    tokens
      .slice(from, to + 1)
      .map(token => token.text)
      .join(''),
  );
}

describe('findOwnWords', () => {
  it('gives each card as it was written, with inclusive ranges in reading order', () => {
    const tokens = split('Darse cuenta del gato', 'es');
    const cards = ['El Gato', 'darse', 'darse cuenta', 'El Gato'];
    expect(findOwnWords(tokens, cards, 'es')).toEqual([
      { word: 'darse cuenta', from: 0, to: 2 },
      { word: 'darse', from: 0, to: 0 },
      { word: 'El Gato', from: 6, to: 6 },
    ]);
  });

  it.each([
    ['en', 'to walk', 'Walking, she walked.', ['Walking', 'walked']],
    ['en', 'a city', 'The city’s rival cities', ['city’s', 'cities']],
    ['en', 'stop', 'It stopped.', ['stopped']],
    ['en', 'to give up', 'He is giving up.', ['giving up']],
    ['en', 'ice cream', 'An ice-cream van', ['ice-cream']],
    ['es', 'la estación (f.)', 'Hay dos estaciones.', ['estaciones']],
    ['es', 'levantarse', 'Ana se levanta.', ['levanta']],
    ['es', 'Hola, ¿qué tal?', 'Hola, ¿qué tal?', ['Hola, ¿qué tal']],
    ['fr', "l'eau", 'De l’eau, une eau pure', ['l’eau', 'eau']],
    ['de', 'kaufen', 'Er kauft, hat gekauft.', ['kauft', 'gekauft']],
    ['it', 'il libro', 'Due libri', ['libri']],
    ['pt', 'a viagem', 'Boas viagens', ['viagens']],
    ['ru', 'книга', 'Я читаю книгу.', ['книгу']],
    ['pl', 'książka', 'Czytam książkę.', ['książkę']],
    ['tr', 'ışık', 'IŞIK yandı.', ['IŞIK']],
    ['ar', 'كتاب', 'قرأت الكتاب', ['الكتاب']],
    ['hi', 'किताब', 'मेरी किताबें', ['किताबें']],
    ['ko', '학교', '학교에 가요', ['학교에']],
    ['zh', '火车站', '我去火车站。', ['火车站']],
    ['ja', '飲む', '水を飲みました。', ['飲みました']],
    ['th', 'สถานีรถไฟ', 'ฉันไปสถานีรถไฟ', ['สถานีรถไฟ']],
  ])('%s: finds "%s" in "%s"', (lang, card, text, found) => {
    expect(marked(lang, [card], text)).toEqual(found);
  });

  it.each([
    ['en', ['car', 'the', 'a', 'I', 'see'], 'card care cared thing as is seed'],
    ['en', ['good morning'], 'It was good. Morning came.'],
    ['en', ['', ' ', '?', '(note)'], 'A note?'],
    ['es', ['el', 'me', 'si', 'caso', 'sol'], 'él mes sí casa solo'],
    ['fr', ['mer', 'par'], 'merci parent'],
    ['sv', ['bil'], 'bild'],
    ['zh', ['中'], '中国'],
  ])('%s: finds none of %j in "%s"', (lang, cards, text) => {
    expect(marked(lang, cards, text)).toEqual([]);
  });

  it('only ever marks from a word to a word', () => {
    const text = fc.string({ unit: fc.constantFrom(..."abs é'-.(猫") });
    fc.assert(
      fc.property(text, fc.array(text), (body, cards) => {
        const tokens = split(body, 'en');
        return findOwnWords(tokens, [body, ...cards], 'en').every(
          ({ from, to }) =>
            from <= to && tokens[from].isWord && tokens[to].isWord,
        );
      }),
      { seed: 1 },
    );
  });
});
