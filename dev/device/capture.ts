import type { CaptureServices } from '../../src/services/capture';
import { permissions } from './permissions';
import { CameraPreview, gallery } from './photos';
import { recorder } from './recorder';

export const capture: CaptureServices = {
  permissions,
  CameraPreview,
  gallery,
  recorder,
  recognizer: {
    async start() {
      throw new Error("A browser's recognition may be a hosted service.");
    },
    stop: async () => {},
    release: async () => {},
  },
};
