import type { Script } from '@wayword/contract/languages';
import type { ModelFile } from '../../models/types';

export interface ReaderFiles {
  model: string;
  /** Lists the characters that the model knows. */
  config: string;
}

/** Local paths of the PP-OCR models that could be had. */
export interface PaddleFiles {
  detector: string;
  /** Reads Latin, Chinese and Japanese. */
  reader: ReaderFiles;
  scriptReaders: Partial<Record<Script, ReaderFiles>>;
}

export type PinnedReader = readonly [model: ModelFile, config: ModelFile];
type Content = Pick<ModelFile, 'bytes' | 'sha256'>;

const reader = (
  repo: string,
  revision: string,
  model: Content,
  config: Content,
): PinnedReader => [
  { repo, revision, file: 'inference.onnx', ...model },
  { repo, revision, file: 'inference.yml', ...config },
];

export const DETECTOR: ModelFile = {
  repo: 'PaddlePaddle/PP-OCRv6_small_det_onnx',
  revision: '28fe5895c24fd108c19eb3e8479f4ab385fbfc62',
  file: 'inference.onnx',
  bytes: 9_880_512,
  sha256: 'd73e0058b7a8086bbd57f3d10b8bcd4ff95363f67e06e2762b5e814fe9c9410e',
};

export const MAIN_READER = reader(
  'PaddlePaddle/PP-OCRv6_small_rec_onnx',
  'b8f84f0b80c529de40b4fbb3544b84fa7233a513',
  {
    bytes: 21_159_378,
    sha256: '5435fd747c9e0efe15a96d0b378d5bd157e9492ed8fd80edf08f30d02fa24634',
  },
  {
    bytes: 150_579,
    sha256: 'ab078671bb49f06228eadccd34f1bb501e157f7a047095ffb943ba81512c77d1',
  },
);

export const SCRIPT_READERS = new Map<Script, PinnedReader>([
  [
    'Hangul',
    reader(
      'PaddlePaddle/korean_PP-OCRv5_mobile_rec_onnx',
      '5c6f574b8e2230adf4287b33e736d71b9fabd28e',
      {
        bytes: 13_418_787,
        sha256:
          '92f0b7785e64fc9090106a241cf4c1eb97472824558272751b88a2a4476d3a08',
      },
      {
        bytes: 96_039,
        sha256:
          'f757fa1c40e99edcf27e9cce879b93eb2a51fa46f5ef39095689b8c37dd75998',
      },
    ),
  ],
  [
    'Arabic',
    reader(
      'PaddlePaddle/arabic_PP-OCRv5_mobile_rec_onnx',
      '14aaedcd75825982689ecf5cd64ab33ee083215a',
      {
        bytes: 7_998_947,
        sha256:
          '799113ebf267fbe742deb99eb36e8d42c9ddc5291ceacf92add41b4d52a59110',
      },
      {
        bytes: 6_165,
        sha256:
          '21368419e6c016c31db55d316d59e11c128e1913e6e6fe10287084710043d3a6',
      },
    ),
  ],
  [
    'Cyrillic',
    reader(
      'PaddlePaddle/cyrillic_PP-OCRv5_mobile_rec_onnx',
      '2cef88145434beb8afa9dd82d77d799eb1ad7b29',
      {
        bytes: 8_048_799,
        sha256:
          '5371ee1ddaa7983cc62d0818d99e982b6804638c85e4f960d59a574094e172e5',
      },
      {
        bytes: 6_991,
        sha256:
          '5c76cc91fa98410178a09f498db10050d0ec1634a660053d3005ab7be581f501',
      },
    ),
  ],
  [
    'Devanagari',
    reader(
      'PaddlePaddle/devanagari_PP-OCRv5_mobile_rec_onnx',
      '251aec19e36739540d35e2cc943f6aa7503b98e5',
      {
        bytes: 7_912_311,
        sha256:
          'cb789212ce96c69d3e74728ae4309d179281d68cb3945d0616b67cafab41c986',
      },
      {
        bytes: 5_027,
        sha256:
          '9bd172dd26440c8ce94d1cde5d5baea6aefdc7cf3c5c8492e0beedef656d4e54',
      },
    ),
  ],
  [
    'Thai',
    reader(
      'PaddlePaddle/th_PP-OCRv5_mobile_rec_onnx',
      '1d4adbbafb1034a2fd6618498575b81ea7b69f69',
      {
        bytes: 7_891_015,
        sha256:
          '27618be66018f8598ac0a526a593f9f1cebf794e7eded93428e8fb016e537f5f',
      },
      {
        bytes: 4_667,
        sha256:
          'f6ba7fefc38ca1ff398ddafa75d67d16e0b3757c4e6c833adffee98a981766c9',
      },
    ),
  ],
  [
    'Greek',
    reader(
      'PaddlePaddle/el_PP-OCRv5_mobile_rec_onnx',
      '8152b89d2ee0e1d4c92decab75fe75e5e3d836b6',
      {
        bytes: 7_808_735,
        sha256:
          '2acf17fcaea2bc81b878e311e6263b8885f48bb03796f75f9f30ed3242bbaa6d',
      },
      {
        bytes: 3_317,
        sha256:
          '17d85b2fe2d2f24cd4ab07bcbc33e0c126859b956ced36e281dc65e2d0c1f0bf',
      },
    ),
  ],
]);
