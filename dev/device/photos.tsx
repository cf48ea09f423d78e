import { useEffect, useRef, type CSSProperties } from 'react';
import type {
  CameraPreviewProps,
  Gallery,
  Photo,
} from '../../src/services/capture';
import { blobFile } from './blobFile';
import { chooseFile } from './chooseFile';
import { closeStream, openStream } from './permissions';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Decoding applies a file's EXIF rotation. */
async function photoOf(source: ImageBitmapSource): Promise<Photo> {
  const pixels = await createImageBitmap(source);
  return {
    width: pixels.width,
    height: pixels.height,
    async saveJpeg({ width, height, quality }) {
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d')!;
      // JPEG would turn a transparent ground black, under black text.
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, width, height);
      pen.imageSmoothingQuality = 'high';
      pen.drawImage(pixels, 0, 0, width, height);
      return blobFile(
        await canvas.convertToBlob({
          type: 'image/jpeg',
          quality: quality / 100,
        }),
      );
    },
    discard: async () => pixels.close(),
  };
}

export function CameraPreview({
  isActive,
  onReady,
  onUnavailable,
}: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const view = video.current!;
    const opening = openStream('camera');
    opening.then(stream => {
      view.srcObject = stream;
      stream.getTracks()[0]?.addEventListener('ended', onUnavailable);
    }, onUnavailable);
    return () => {
      opening.then(closeStream, () => {});
    };
  }, [isActive, onUnavailable]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={({ currentTarget }) =>
        onReady({ hasFlash: false, takePhoto: () => photoOf(currentTarget) })
      }
      style={FILL}
    />
  );
}

export const gallery: Gallery = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file && photoOf(file);
  },
};
