import type { CaptureServices } from '../../src/services/capture';

export const capture: CaptureServices = {
  recognizer: { release: async () => {} },
};
