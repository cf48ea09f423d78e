import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createCpu } from '../../server/src/engines/cpu';
import { loadTextReader } from '../../server/src/engines/ocr/source';
import { createModelStore } from '../../server/src/models/store';
import { testOcrFiles } from '../models/ocr';
import { describeWith } from '../support/prerequisites';
import { renderSign } from '../support/renderSign';

const FERRY = 'Ferry tickets sold here';

function readerOn(getFiles) {
  let engine;
  beforeAll(async () => {
    engine = await loadTextReader(await getFiles(), createCpu(1).share());
  });
  afterAll(() => engine?.dispose());
  return async (image, options) =>
    engine.read(await image, {
      signal: new AbortController().signal,
      ...options,
    });
}

/** In CI the test goes on without the font, and fails. */
function needFont(lang, { skip }) {
  const hasFont = spawnSync('fc-list', [`:lang=${lang}`]).stdout?.length > 0;
  skip(!hasFont && !process.env.CI, `needs a font for "${lang}", such as Noto`);
}

const turned = async (lines, degrees) =>
  sharp(await renderSign(lines)).rotate(degrees, { background: '#fafafa' });

/** Grey with grain of up to `spread` levels each way, the same on every run. */
function noise(width, height, spread) {
  const grain = createHash('shake256', {
    outputLength: width * height,
  }).digest();
  const levels = grain.map(byte => 128 + (byte / 128 - 1) * spread);
  return sharp(levels, { raw: { width, height, channels: 1 } })
    .jpeg()
    .toBuffer();
}

function readsPlainSigns(read) {
  it.each([1, 3, 6, 8])('follows EXIF orientation %i', async orientation => {
    const pixels = await turned(
      [FERRY],
      { 1: 0, 3: 180, 6: 270, 8: 90 }[orientation],
    );
    expect(await read(pixels.withMetadata({ orientation }).toBuffer())).toEqual(
      { text: FERRY, unreadLines: 0 },
    );
  });

  it.each([8, 90, 180, 270])(
    'reads a sign turned by %i degrees',
    async degrees => {
      const sign = await turned([FERRY, 'Closed on Sundays'], degrees);
      expect((await read(sign.toBuffer())).text).toBe(
        `${FERRY}\nClosed on Sundays`,
      );
    },
  );

  it.each([
    [
      [
        'Guests who arrive after ten must ring the',
        'bell beside the side door.',
      ],
      'Guests who arrive after ten must ring the bell beside the side door.',
    ],
    [
      ['Please show your reser-', 'vation to the driver.'],
      'Please show your reservation to the driver.',
    ],
    [['Tomato soup 4.50', 'Fish pie 9.00'], 'Tomato soup 4.50\nFish pie 9.00'],
    [
      ['Tomato soup\t\t\t4.50', 'Fish pie\t\t\t\t9.00'],
      'Tomato soup 4.50\nFish pie 9.00',
    ],
    [['El baño está cerrado'], 'El baño está cerrado'],
    [['EXIT'], 'EXIT'],
  ])('reads %j', async (lines, text) => {
    expect((await read(renderSign(lines))).text).toBe(text);
  });

  it('reads light print on a dark ground', async () => {
    const sign = renderSign([FERRY], {
      ink: '#ffffff',
      paper: '#14508c',
      format: 'webp',
    });
    expect((await read(sign)).text).toBe(FERRY);
  });

  it.each([
    [1200, 900, 10],
    [400, 300, 60],
    [1, 1, 6],
    [3000, 2, 30],
  ])(
    'finds nothing in noise of %i by %i pixels',
    async (width, height, spread) => {
      expect(await read(noise(width, height, spread))).toEqual({
        text: '',
        unreadLines: 0,
      });
    },
  );
}

describeWith(['pip'], 'PP-OCR with tesseract.js', () => {
  const read = readerOn(() => testOcrFiles(createModelStore()));
  readsPlainSigns(read);

  it.for([
    ['pl', 'Wejście tylko dla gości'],
    ['vi', 'Vui lòng giữ trật tự'],
    ['zh', '请在此排队等候'],
    ['ja', 'ここで靴を脱いでください'],
    ['ko', '신발을 벗어 주세요'],
    ['ru', 'Выход на первый этаж'],
    ['uk', 'Вхід до їдальні'],
    ['el', 'Είσοδος μόνο για πελάτες'],
    ['ar', 'ممنوع الوقوف هنا'],
    ['he', 'הכניסה מהצד השני'],
    ['hi', 'टिकट यहाँ मिलता है'],
    ['bn', 'এখানে টিকিট পাওয়া যায়'],
    ['th', 'กรุณาถอดรองเท้า'],
  ])('reads %s with and without a hint', async ([lang, text], context) => {
    needFont(lang, context);
    const sign = renderSign([text, 'Thank you']);
    const reply = { text: `${text.normalize()}\nThank you`, unreadLines: 0 };
    expect(await read(sign, { lang })).toEqual(reply);
    expect(await read(sign)).toEqual(reply);
  });

  it.for([
    ['letters that look Latin, given the language', 'РЕСТОРАН', 'ru'],
    [
      'a Latin name among Cyrillic words',
      'Пароль от сети Garden у бармена',
      undefined,
    ],
    ['English that looks Greek', 'ΕΞΟΔΟΣ\nEXIT', 'el'],
    ['French that looks Vietnamese', "Le thé d'à côté", undefined],
    ['past a wrong hint', 'Выход в город', 'ko'],
  ])('reads %s', async ([, text, lang]) => {
    expect((await read(renderSign([text]), { lang })).text).toBe(text);
  });

  it('reads another script upside down', async () => {
    const sign = await turned(['Выход в город'], 180);
    expect((await read(sign.toBuffer())).text).toBe('Выход в город');
  });

  it('reads vertical columns from the right', async context => {
    needFont('ja', context);
    const { text } = await read(
      renderSign(['本日の営業は', '午後八時で', '終了します'], {
        vertical: true,
      }),
    );
    expect(text.replace(/\s/g, '')).toBe('本日の営業は午後八時で終了します');
  });

  it('finds small print in a large photo', async () => {
    const sign = renderSign([FERRY], {
      width: 4000,
      height: 3000,
      fontSize: 36,
    });
    expect((await read(sign)).text).toBe(FERRY);
  });

  it('counts a line in a script that it has no reader for', async context => {
    needFont('ka', context);
    expect(await read(renderSign(['ბილეთები იყიდება აქ', FERRY]))).toEqual({
      text: FERRY,
      unreadLines: 1,
    });
  });

  it('goes on after a damaged image and after a cancelled request', async () => {
    const sign = await renderSign([FERRY], { format: 'png' });
    await expect(
      read(Buffer.from(sign).fill(0, 200, 400)),
    ).rejects.toMatchObject({ code: 'bad_request' });
    await expect(
      read(sign, { signal: AbortSignal.timeout(1) }),
    ).rejects.toMatchObject({ name: 'TimeoutError' });
    expect((await read(sign)).text).toBe(FERRY);
  });

  it('keeps apart photos that are read together', async () => {
    const texts = ['Выход в город', FERRY, 'Билеты здесь'];
    const replies = await Promise.all(
      texts.map(text => read(renderSign([text]))),
    );
    expect(replies.map(reply => reply.text)).toEqual(texts);
  });
});

describeWith(['pip'], 'PP-OCR script readers', () => {
  // The main model stands in for the Greek one.
  const read = readerOn(async () => {
    const files = await testOcrFiles(createModelStore());
    const absent = { model: 'absent.onnx', config: 'absent.yml' };
    return { ...files, scriptReaders: { Greek: files.reader, Thai: absent } };
  });

  it('are chosen over tesseract.js, and opened only when needed', async () => {
    const sign = renderSign(['ΕΞΟΔΟΣ ΚΙΝΔΥΝΟΥ']);
    expect((await read(sign, { lang: 'el' })).text).toMatch(/Δ.Σ/);
    await expect(read(sign, { lang: 'th' })).rejects.toThrow('absent.yml');
  });
});

describe('tesseract.js alone', () => {
  const read = readerOn(() => undefined);
  readsPlainSigns(read);

  it('reads another script', async () => {
    expect((await read(renderSign(['Выход на первый этаж']))).text).toBe(
      'Выход на первый этаж',
    );
  });

  it('leaves no copy of its data in the working directory', () => {
    expect(
      readdirSync('.').filter(name => name.includes('traineddata')),
    ).toEqual([]);
  });
});
