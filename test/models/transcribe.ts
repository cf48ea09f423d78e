import { whisperSource } from '../../server/src/engines/whisper/source';

/** The default's smaller sibling, with about twice its errors. */
export const testTranscribe = whisperSource({
  repo: 'openai/whisper-base',
  revision: 'e37978b90ca9030d5170a5c07aadb050351a65bb',
  weights: {
    bytes: 290_403_936,
    sha256: '07cadb9f25677c8d50df603e66a98fbd842cce45047139baeb16e6219a1e807b',
  },
  config: {
    bytes: 1983,
    sha256: 'a153c53883a6799b6f056b4a8d1a515c9926d03994682ba88a7616618d7da0c1',
  },
  generation: {
    bytes: 3807,
    sha256: '444b3f636d2fff89dd9ecf549e2a085b61f7ff0fa0246d4628bac6a3b8cc9ba4',
  },
});
