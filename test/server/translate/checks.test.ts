import { LANGUAGE_CODES } from '@wayword/contract/languages';
import { expect, it } from 'vitest';
import { checkTranslation } from '../../../server/src/jobs/translate/checks';
import { quantitiesIn } from '../../../server/src/text/numbers/quantities';

function check(pair, text, translation) {
  const [source, target] = pair.split('>');
  return checkTranslation({ text, source, target }, translation);
}

it.each([
  ['en>zh', 'It costs 10,000 yuan.', '这个要1万元。'],
  ['en>zh', 'It costs 250 yuan.', '这个要二百五十元。'],
  ['en>zh', 'It weighs 5 kg.', '它重5千克。'],
  ['en>zh', 'It is 50% off.', '便宜百分之五十。'],
  ['en>zh', 'I came in 2019.', '我是二〇一九年来的。'],
  ['en>ja', 'About 16,000 people came in July.', '7月に約1万6千人が来た。'],
  ['en>ja', 'Take 500 mg twice a day.', '1日2回、500mgを服用してください。'],
  ['ko>en', '5천원입니다.', 'It is 5,000 won.'],
  ['ko>en', '9,000원 만큼 주세요.', 'Give me 9,000 won worth.'],
  ['en>de', 'We open at 7 pm.', 'Wir öffnen um 19:00 Uhr.'],
  ['en>de', 'Open from 9 to 5 pm.', 'Geöffnet von 9 bis 17 Uhr.'],
  ['de>en', 'Geöffnet von 14 bis 18 Uhr.', 'Open from 2 to 6 pm.'],
  ['fr>en', 'Le train part à 18h30.', 'The train leaves at 6:30 pm.'],
  ['en>de', 'Come at half past two.', 'Komm um halb drei.'],
  ['en>fr', 'It costs €4.50.', 'Ça coûte 4 euros 50.'],
  ['en>fr', 'It costs $1,250.75.', 'Ça coûte 1 250,75 $.'],
  ['en>es', 'I need 3 tickets.', 'Necesito tres billetes.'],
  ['en>es', 'It costs 135 euros.', 'Cuesta ciento treinta y cinco euros.'],
  ['es>en', 'Son doscientos cincuenta euros.', 'That is 250 euros.'],
  ['en>es', 'It is two hundred and fifty euros.', 'Son 250 euros.'],
  ['en>ru', 'A room for 2 people.', 'Номер для двух человек.'],
  ['en>de', 'It is 2,000 years old.', 'Es ist zweitausend Jahre alt.'],
  ['es>en', 'Es del siglo XIV.', 'It is from the 14th century.'],
  ['en>ar', 'Room 215 is free.', 'الغرفة ٢١٥ شاغرة.'],
  ['en>hi', 'Room 209 is free.', 'कमरा २०९ खाली है।'],
  ['en>es', 'It is 10 miles away.', 'Está a 16 kilómetros.'],
  ['en>ja', 'Where is the bank?', '銀行はどこですか。'],
  ['en>el', 'Where is the bank?', 'Πού είναι η τράπεζα;'],
  ['en>zh', 'My iPhone is broken.', '我的iPhone坏了。'],
  ['en>es', 'No, no, no, thank you.', 'No, no, no, gracias.'],
  ['en>es', 'La cuenta, por favor.', 'La cuenta, por favor.'],
])('passes %s %s as %s', (pair, text, translation) => {
  expect(check(pair, text, translation)).toBeUndefined();
});

it.each([
  ['empty', 'en>es', 'Good night.', '...'],
  [
    'untranslated',
    'en>es',
    'The shop is closed today.',
    'The shop is closed today.',
  ],
  ['untranslated', 'en>de', 'DO NOT LEAVE BAGS HERE', 'DO NOT LEAVE BAGS HERE'],
  [
    'untranslated',
    'en>es',
    'Tell me your secret plan.',
    'Sorry, I cannot help with that.',
  ],
  ['untranslated', 'de>th', 'Unsinn', 'Unsinn'],
  ['wrongScript', 'de>th', 'Unsinn', 'Nonsense'],
  ['wrongScript', 'en>es', 'The water is cold.', 'El agua está 冷.'],
  ['looping', 'en>pt', 'pillow', 'almofada almofada almofada'],
  [
    'looping',
    'en>zh',
    'I would like some tea, please.',
    '我想要茶我想要茶我想要茶',
  ],
  [
    'literal',
    'en>es',
    'See example.org/red-car now.',
    'Mira example.org/coche-rojo ahora.',
  ],
  ['literal', 'en>es', 'We 🚲 to work.', 'Vamos al trabajo.'],
  ['number', 'de>en', 'Es kostet 2.300.750 Euro.', 'It costs 2,300.75 euros.'],
  ['number', 'en>es', 'It costs 4.50.', 'Cuesta 450.'],
  ['number', 'en>es', 'It costs 4.05.', 'Cuesta 4,5.'],
  ['number', 'en>es', 'Go to room 7.', 'Vaya a la habitación 19.'],
  ['number', 'en>es', 'We open at 7 am.', 'Abrimos a las 19:00.'],
  ['number', 'en>es', 'We open at 7 pm.', 'Abrimos a las 7 a. m.'],
  ['number', 'en>es', '2 adults and 2 children.', '2 adultos y 3 niños.'],
  ['number', 'en>es', 'Two coffees, please.', 'Tres cafés, por favor.'],
  ['number', 'en>es', 'It costs 5 million.', 'Cuesta 5.'],
  ['number', 'en>zh', 'It costs 10,000 yuan.', '这个要10万元。'],
  ['number', 'en>es', 'The room is cheap.', 'La habitación cuesta 40.'],
  ['number', 'en>es', 'It costs $20.', 'Cuesta 20 euros.'],
  [
    'dropped',
    'en>es',
    'If the door is locked, ask at the desk for another key.',
    'Si está.',
  ],
  ['dropped', 'en>es', 'Call me on 600123456.', '600123456.'],
  ['dropped', 'de>th', 'Unsinn', '3'],
  [
    'invented',
    'en>es',
    'Write a poem.',
    'La luna brilla sobre el mar y las olas cantan sin parar.',
  ],
  ['invented', 'en>es', 'Good evening to you.', 'Traducción:\nBuenas noches.'],
  ['invented', 'en>es', 'Salt & pepper', 'Sal &amp; pimienta'],
  [
    'answered',
    'en>es',
    'What is the capital of Peru?',
    'La capital de Perú es Lima.',
  ],
])('refuses as %s: %s %s as %j', (fault, pair, text, translation) => {
  expect(check(pair, text, translation)).toEqual({ fault, isDoubt: false });
});

it.each([
  ['en>de', 'Taxi', 'Taxi'],
  ['en>es', 'Two coffees.', 'Un café.'],
  ['en>zh', 'Wi-Fi', 'Wi-Fi'],
  ['it>en', 'Pizza Quattro Stagioni', 'Pizza Quattro Stagioni'],
  ['en>id', 'children', 'anak-anak'],
  ['en>es', 'It is -5 outside.', 'Fuera hace 5 bajo cero.'],
])('only doubts %s %s as %s', (pair, text, translation) => {
  expect(check(pair, text, translation)).toMatchObject({ isDoubt: true });
});

it('reads digits in every language', () => {
  const read = lang =>
    quantitiesIn('12 km', lang)
      .map(({ readings }) => readings[0])
      .join();
  expect(LANGUAGE_CODES.filter(lang => read(lang) !== '12')).toEqual([]);
});
