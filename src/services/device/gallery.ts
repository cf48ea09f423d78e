import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { Gallery } from '../capture';
import { photoOf } from './photo';
import { withPicker } from './pickers';

/** Keeps a 50-megapixel photo from being held in memory whole. */
const MAX_SIDE = 5000;

export const gallery: Gallery = {
  pickPhoto: () =>
    withPicker(async () => {
      const { didCancel, assets, errorCode } = await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: MAX_SIDE,
        maxHeight: MAX_SIDE,
      });
      if (didCancel) {
        return undefined;
      }
      const uri = assets?.[0]?.uri;
      if (!uri) {
        throw new Error(`The picker gave no photo: ${errorCode}`);
      }
      return photoOf(await Images.loadFromFileAsync(uri));
    }),
};
