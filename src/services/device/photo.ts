import { Images, type Image } from 'react-native-nitro-image';
import uuid from 'react-native-uuid';
import type { Photo } from '../capture';
import { temporaryFile, temporaryUri } from './temporaryFiles';

const WHITE = { r: 1, g: 1, b: 1 };

export const photoOf = (pixels: Image): Photo => ({
  width: pixels.width,
  height: pixels.height,
  async saveJpeg({ width, height, quality }) {
    const scaled = await pixels.resizeAsync(width, height);
    // JPEG would turn a transparent ground black, under black text.
    const paper = await Images.createBlankImageAsync(
      width,
      height,
      true,
      WHITE,
    );
    const print = await paper.renderIntoAsync(scaled, 0, 0, width, height);
    const uri = await temporaryUri(`${uuid.v4()}.jpg`);
    await print.saveToFileAsync(uri, 'jpg', quality);
    return temporaryFile(uri, 'image/jpeg');
  },
  discard: async () => pixels.dispose(),
});
