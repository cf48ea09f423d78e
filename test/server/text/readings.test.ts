import { expect, it } from 'vitest';
import { readingOf } from '../../../server/src/text/readings';

it.each([
  ['zh', '谢谢，银行在哪儿？', 'xièxie, yínháng zài nǎr?'],
  ['zh', '他跑得快。\n西安有Wi-Fi', "tā pǎo de kuài.\nxī'ān yǒu Wi-Fi"],
  ['zh', '请问火车站在哪个门', 'qǐngwèn huǒchēzhàn zài nǎgè mén'],
  ['zh-Hant', '請問銀行在哪裡？', 'qǐngwèn yínháng zài nǎlǐ?'],
  ['ja', '私は東京へ行きました。', 'watashi wa tōkyō e ikimashita.'],
  ['ja', 'コーヒーを一杯ください', 'kōhī o ippai kudasai'],
  ['ja', 'これは何ですか？', 'kore wa nan desu ka?'],
  ['ja', '2人でパーティーに行きましょう', 'futari de pātī ni ikimashō'],
  ['ja', '7時に3本', 'shichiji ni sanbon'],
  ['ja', 'ちょっと待って', 'chotto matte'],
  ['ko', '감사합니다. 같이 가요', 'gamsahamnida. gachi gayo'],
  ['ru', 'Что у него есть? ВЫХОД', "Shto u nevo yest'? VYKHOD"],
  ['uk', 'Доброго дня, гривня', 'Dobroho dnya, hryvnya'],
  ['bg', 'Къде е летището?', 'Kǎde e letishteto?'],
  ['sr', 'Хвала, Ђорђе', 'Hvala, Đorđe'],
  ['el', 'Ευχαριστώ. Πού είναι η μπύρα;', 'Efcharistó. Poú íne i bíra?'],
])('reads %s %j', async (lang, text, reading) => {
  expect(await readingOf(text, lang)).toBe(reading);
});

it.each([
  ['ar', 'مرحبا'],
  ['he', 'שלום'],
  ['th', 'สวัสดี'],
  ['es', 'Hola'],
  ['sr', 'Hvala'],
  ['ja', '这是什么'],
  ['zh', 'ありがとう先生'],
])('gives none for %s %s', async (lang, text) => {
  expect(await readingOf(text, lang)).toBeUndefined();
});
