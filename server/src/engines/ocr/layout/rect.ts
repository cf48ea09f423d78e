/** Text in its place on the straightened page. */
export interface Placed {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const widthOf = ({ left, right }: Placed) => right - left;
export const heightOf = ({ top, bottom }: Placed) => bottom - top;
export const middleOf = ({ top, bottom }: Placed) => (top + bottom) / 2;

/** Negative where the two share some of the page's width. */
export const gapBetween = (a: Placed, b: Placed) =>
  Math.max(a.left, b.left) - Math.min(a.right, b.right);

export const sizeRatio = (a: Placed, b: Placed) =>
  Math.max(heightOf(a) / heightOf(b), heightOf(b) / heightOf(a));

export const areLevel = (a: Placed, b: Placed) =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) >
  Math.min(heightOf(a), heightOf(b)) / 2;
