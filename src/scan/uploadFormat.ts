/** Enough for small print. A budget of pixels, not a longest side, keeps a long receipt legible. */
const MAX_PIXELS = 2048 * 1536;
const JPEG_QUALITY = 85;

/** The size and quality at which a photo is sent. It is never enlarged. */
export function uploadFormat(photo: { width: number; height: number }) {
  const scale = Math.min(
    1,
    Math.sqrt(MAX_PIXELS / (photo.width * photo.height)),
  );
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return {
    width: scaled(photo.width),
    height: scaled(photo.height),
    quality: JPEG_QUALITY,
  };
}
