import type { ModelFile } from '../../models/types';

type Pin = Pick<ModelFile, 'bytes' | 'sha256'>;

/** One of OpenAI's multilingual models. */
interface WhisperModel extends Pick<ModelFile, 'repo' | 'revision'> {
  weights: Pin;
  config: Pin;
  generation: Pin;
}

export const WHISPER_SMALL: WhisperModel = {
  repo: 'openai/whisper-small',
  revision: '973afd24965f72e36ca33b3055d56a652f456b4d',
  weights: {
    bytes: 966_995_080,
    sha256: '1d7734884874f1a1513ed9aa760a4f8e97aaa02fd6d93a3a85d27b2ae9ca596b',
  },
  config: {
    bytes: 1967,
    sha256: 'e6a2b489da1b5aed65a8eb8d1e7466fa867ad5643a8bc138ba708bd56b2875c4',
  },
  generation: {
    bytes: 3868,
    sha256: '71565b8ef50d0bf7a1193ed4bbed195b94e70c18894d81bba2f1233dcec3ab53',
  },
};

// The same in the small and the base model.
const PREPROCESSOR: Pin = {
  bytes: 184_990,
  sha256: '9b5cd03a36fbb8a627c64d98a5b5b126ead95a77720723944487311f0110b666',
};
const TOKENIZER: Pin = {
  bytes: 2_480_466,
  sha256: '27fc476bfe7f17299480be2273fc0608e4d5a99aba2ab5dec5374b4482d1a566',
};

export const hubFiles = ({ repo, revision, ...pins }: WhisperModel) =>
  [
    { repo, revision, file: 'config.json', ...pins.config },
    { repo, revision, file: 'generation_config.json', ...pins.generation },
    { repo, revision, file: 'preprocessor_config.json', ...PREPROCESSOR },
    { repo, revision, file: 'tokenizer.json', ...TOKENIZER },
    { repo, revision, file: 'model.safetensors', ...pins.weights },
  ] as const;
