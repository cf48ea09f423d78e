import { partition, sortBy, sumBy } from 'es-toolkit';
import { LATIN } from './alphabets';
import { isSquarish, lengthOf, onItsSide, runsDown, upsideDown } from './box';
import { readOtherScripts } from './scripts/search';
import type { Scan } from './scan';
import type { Box, Reading } from './types';
import { letterCount, qualityOf, sureShare, textOf } from './words';

/** How many of the longest lines are tried both ways up. */
const SAMPLE_LINES = 3;

const readWithMain = (boxes: Box[], scan: Scan) =>
  scan.read(boxes.map(box => ({ box, alphabet: LATIN })));

const lettersIn = (line: Reading) => letterCount(textOf(line.words));

/** Digits and a letter or two often read as well upside down. */
const provesUpright = (line: Reading) =>
  qualityOf(line) > 0.95 && lettersIn(line) > 3;

/** The lines that run across, and those that run down. A squarish box goes with the majority. */
function byAxis(boxes: Box[]) {
  const [down, across] = partition(boxes, runsDown);
  const mostRunDown = sumBy(down, lengthOf) > sumBy(across, lengthOf);
  const [turned, level] = partition(
    across,
    box => mostRunDown && isSquarish(box),
  );
  return [level, [...down, ...turned.map(onItsSide)]];
}

/** A box shows the axis of its text, but only reading shows which way is up. */
async function rightWayUp(boxes: Box[], scan: Scan) {
  for (const box of sortBy(boxes, [lengthOf]).slice(-SAMPLE_LINES).reverse()) {
    const asFound = await readWithMain([box], scan);
    if (asFound.some(provesUpright)) {
      break;
    }
    const mayBeTurned = asFound.some(line => lettersIn(line) > 1);
    if (
      mayBeTurned &&
      (await readWithMain([upsideDown(box)], scan)).some(provesUpright)
    ) {
      return boxes.map(upsideDown);
    }
  }
  return boxes;
}

/** Reads every box, however the camera was held. */
export async function readLines(found: Box[], scan: Scan): Promise<Reading[]> {
  const boxes: Box[] = [];
  for (const axis of byAxis(found)) {
    boxes.push(...(await rightWayUp(axis, scan)));
  }
  const lines = await readOtherScripts(await readWithMain(boxes, scan), scan);
  if (sureShare(lines) > 0.5 || lines.some(provesUpright)) {
    return lines;
  }
  // The main reader can't tell which way up another script is.
  const turned = await readOtherScripts(
    await readWithMain(boxes.map(upsideDown), scan),
    scan.hinted ? { ...scan, alphabets: [scan.hinted] } : scan,
  );
  return sureShare(turned) > sureShare(lines) + 0.25 ? turned : lines;
}
