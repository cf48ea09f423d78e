const BUBBLE = 'M32 54a22 22 0 1 1 22 22H35a3 3 0 0 1-3-3Z';
const ROUTE =
  'M43.32 48.07L47.43 58.35L51.35 51.73A2.5 2.5 0 0 1 55.65 51.73L59.57 58.35L61.88 52.57A2.5 2.5 0 0 1 66.52 54.43L62.32 64.93A2.5 2.5 0 0 1 57.85 65.27L53.5 57.91L49.15 65.27A2.5 2.5 0 0 1 44.68 64.93L38.68 49.93A2.5 2.5 0 0 1 43.32 48.07Z';
const DESTINATION = 'M64 46.5a3 3 0 1 0 6 0a3 3 0 1 0-6 0Z';

/**
 * Wayword's mark: a speech bubble that is also a map pin, with a route in the
 * shape of a W cut out of it. dev/release/drawIcons.ts draws every icon from it.
 */
export const MARK = {
  /** Filled by the even-odd rule. */
  path: BUBBLE + ROUTE + DESTINATION,
  /** Android's adaptive icon is this many units wide. */
  canvas: 108,
  /** The part of the canvas that an icon shows. */
  viewBox: '21 21 66 66',
};
