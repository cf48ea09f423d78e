import {
  buildGgufHeader,
  GGUFValueType,
  type GGMLQuantizationType,
  type GGUFTypedMetadata,
} from '@huggingface/gguf';

const ALIGNMENT = 32;
const { ARRAY, BOOL, FLOAT32, INT32, STRING, UINT32, UINT64 } = GGUFValueType;

export const TOKEN_TYPES = { normal: 1, control: 3, userDefined: 4 };

export interface Tensor {
  name: string;
  /** Row length first, as ggml counts. */
  shape: number[];
  type: GGMLQuantizationType;
  data: Uint8Array;
}

export interface Vocabulary {
  preTokenizer: string;
  tokens: string[];
  types: number[];
  merges: string[];
  begin: number;
  end: number;
  chatTemplate: string;
}

export interface Shape {
  architecture: string;
  layers: number;
  width: number;
  feedForward: number;
  heads: number;
  keyValueHeads: number;
  contextLength: number;
  ropeBase: number;
  normEpsilon: number;
}

const text = (value: string) => ({ type: STRING, value });
const count = (value: number) => ({ type: UINT32, value });
const real = (value: number) => ({ type: FLOAT32, value });
const list = (subType: GGUFValueType, value: unknown[]) => ({
  type: ARRAY,
  subType,
  value,
});

function metadataOf(
  { architecture: name, ...shape }: Shape,
  vocabulary: Vocabulary,
) {
  return {
    'general.architecture': text(name),
    [`${name}.block_count`]: count(shape.layers),
    [`${name}.context_length`]: count(shape.contextLength),
    [`${name}.embedding_length`]: count(shape.width),
    [`${name}.feed_forward_length`]: count(shape.feedForward),
    [`${name}.attention.head_count`]: count(shape.heads),
    [`${name}.attention.head_count_kv`]: count(shape.keyValueHeads),
    [`${name}.attention.layer_norm_rms_epsilon`]: real(shape.normEpsilon),
    [`${name}.rope.freq_base`]: real(shape.ropeBase),
    'tokenizer.ggml.model': text('gpt2'),
    'tokenizer.ggml.pre': text(vocabulary.preTokenizer),
    'tokenizer.ggml.tokens': list(STRING, vocabulary.tokens),
    'tokenizer.ggml.token_type': list(INT32, vocabulary.types),
    'tokenizer.ggml.merges': list(STRING, vocabulary.merges),
    'tokenizer.ggml.bos_token_id': count(vocabulary.begin),
    'tokenizer.ggml.eos_token_id': count(vocabulary.end),
    'tokenizer.ggml.add_bos_token': { type: BOOL, value: false },
    'tokenizer.chat_template': text(vocabulary.chatTemplate),
  };
}

const uint32 = (value: number) => Uint32Array.of(value);
const uint64 = (value: number) => BigUint64Array.of(BigInt(value));
const paddingAfter = (data: Uint8Array) =>
  new Uint8Array(-data.length & (ALIGNMENT - 1));

/** The library writes the metadata, but takes the table of tensors only as bytes. */
function tensorTable(tensors: Tensor[]) {
  let offset = 0;
  return new Blob(
    tensors.flatMap(({ name, shape, type, data }) => {
      const start = offset;
      offset += data.length + paddingAfter(data).length;
      return [
        uint64(name.length),
        name,
        uint32(shape.length),
        ...shape.map(uint64),
        uint32(type),
        uint64(start),
      ];
    }),
  );
}

/** The pieces of a GGUF file with a byte-level vocabulary, in order. */
export async function ggufPieces(
  shape: Shape,
  vocabulary: Vocabulary,
  tensors: Tensor[],
) {
  const table = tensorTable(tensors);
  const metadata = metadataOf(shape, vocabulary);
  const header = await buildGgufHeader(
    table,
    {
      version: { type: UINT32, value: 3 },
      tensor_count: { type: UINT64, value: BigInt(tensors.length) },
      kv_count: { type: UINT64, value: BigInt(Object.keys(metadata).length) },
      ...metadata,
    } as GGUFTypedMetadata,
    { littleEndian: true, tensorInfoByteRange: [0, table.size] },
  );
  return [
    new Uint8Array(await header.arrayBuffer()),
    ...tensors.flatMap(({ data }) => [data, paddingAfter(data)]),
  ];
}
