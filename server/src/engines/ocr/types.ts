/** Rows of RGB bytes. */
export interface Picture {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A rectangle around its centre. Its width runs at `angle`, in radians clockwise. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

export interface Word {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** Where it lies along its box, in the photo's pixels from the left edge. */
  start: number;
  end: number;
}

export interface Line {
  box: Box;
  text: string;
}

/** What one reader made of a box. */
export interface Reading {
  box: Box;
  /** From left to right, whichever way the script runs. */
  words: Word[];
  /** The share of the box's length that has ink but got no character. */
  skipped: number;
}

export type LineFinder = (photo: Picture) => Promise<Box[]>;
export type LineReader = (photo: Picture, box: Box) => Promise<Reading>;
