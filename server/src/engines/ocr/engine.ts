import type { OcrReply } from '@wayword/contract/api';
import { sortBy } from 'es-toolkit';
import sharp from 'sharp';
import type { CpuShare, MediaOptions } from '../types';
import { layOut } from './layout/layOut';
import type { PaddleFiles } from './models';
import { readLines } from './orientation';
import { openPaddleFinder } from './paddle/finder';
import { decodePhoto } from './picture';
import { createReaders } from './readers';
import { createScan } from './scan';
import { findPlainLines } from './tesseract/finder';
import type { Reading } from './types';
import {
  confidenceOf,
  isPoorlyRead,
  LEGIBLE,
  qualityOf,
  SURE,
  textOf,
} from './words';

/** Bounds the time that one photo can take. The smallest print goes unread. */
const MOST_LINES = 250;

/** The word HOTEL drawn in strokes, since a server may have no fonts. */
const KNOWN_SIGN = `<svg width="260" height="120">
  <path fill="none" stroke="black" stroke-width="6" stroke-linecap="square"
    d="M40 40v40m0-20h26m0-20v40M98 40a17 20 0 1 0 .1 0M124 40h30m-15 0v40M191 40h-24v40h24m-24-20h21M206 40v40h22"/>
</svg>`;

/** Icons and scratches come out as a character or two, so those must be surer. */
function isText({ words }: Reading) {
  const characters = textOf(words).match(/[\p{L}\p{N}]/gu)?.length ?? 0;
  return (
    characters > 0 && confidenceOf(words) >= (characters > 3 ? LEGIBLE : SURE)
  );
}

const isUnreadLine = (reading: Reading) =>
  isPoorlyRead(reading) && qualityOf(reading) < LEGIBLE;

export async function openEngine(
  files: PaddleFiles | undefined,
  cpu: CpuShare,
) {
  sharp.concurrency(cpu.threads);
  // Its cache would keep photos in memory after their requests.
  sharp.cache(false);
  const findLines = files
    ? await openPaddleFinder(files.detector, cpu.threads)
    : findPlainLines;
  const readers = createReaders(files, cpu.threads);

  async function read(
    image: Uint8Array,
    options: MediaOptions,
  ): Promise<OcrReply> {
    const photo = await cpu.turn(() => decodePhoto(image), options.signal);
    const found = await cpu.turn(() => findLines(photo), options.signal);
    const boxes = sortBy(found, ['height']).slice(-MOST_LINES);
    const readings = await readLines(
      boxes,
      createScan(photo, readers, cpu, options),
    );

    const text = layOut(
      readings
        .filter(isText)
        .map(({ box, words }) => ({ box, text: textOf(words) })),
    );
    const unread =
      readings.filter(isUnreadLine).length + found.length - boxes.length;
    // Lines found with no model are only guesses until one of them reads.
    return { text: text.normalize(), unreadLines: files || text ? unread : 0 };
  }

  const known = await read(Buffer.from(KNOWN_SIGN), {
    lang: 'en',
    signal: new AbortController().signal,
  });
  if (!/TEL/i.test(known.text)) {
    throw new Error('The text reader could not read a plain word.');
  }
  return read;
}
