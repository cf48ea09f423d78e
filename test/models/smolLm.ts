import { readFile } from 'node:fs/promises';
import { GGMLQuantizationType } from '@huggingface/gguf';
import type { ModelStore } from '../../server/src/models/types';
import {
  ggufPieces,
  TOKEN_TYPES,
  type Shape,
  type Tensor,
  type Vocabulary,
} from './gguf';

const pinned = (file: string, bytes: number, sha256: string) => ({
  repo: 'HuggingFaceTB/SmolLM2-135M-Instruct',
  revision: '12fd25f77366fa6b3b4b768ec3050bf629380bac',
  file,
  bytes,
  sha256,
});
const WEIGHTS = pinned(
  'model.safetensors',
  269060552,
  '5af571cbf074e6d21a03528d2330792e532ca608f24ac70a143f6b369968ab8c',
);
const TOKENIZER = pinned(
  'tokenizer.json',
  2104556,
  '9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c',
);
const TOKENIZER_CONFIG = pinned(
  'tokenizer_config.json',
  3764,
  '4ec77d44f62efeb38d7e044a1db318f6a939438425312dfa333b8382dbad98df',
);

const SHAPE: Shape = {
  architecture: 'llama',
  layers: 30,
  width: 576,
  feedForward: 1536,
  heads: 9,
  keyValueHeads: 3,
  contextLength: 8192,
  ropeBase: 100000,
  normEpsilon: 1e-5,
};

const GGUF_NAMES = Object.entries({
  'model.embed_tokens': 'token_embd',
  'model.norm': 'output_norm',
  'model.layers': 'blk',
  input_layernorm: 'attn_norm',
  post_attention_layernorm: 'ffn_norm',
  'self_attn.q_proj': 'attn_q',
  'self_attn.k_proj': 'attn_k',
  'self_attn.v_proj': 'attn_v',
  'self_attn.o_proj': 'attn_output',
  'mlp.gate_proj': 'ffn_gate',
  'mlp.up_proj': 'ffn_up',
  'mlp.down_proj': 'ffn_down',
});

const readJson = async (file: string) =>
  JSON.parse(await readFile(file, 'utf8'));

export async function smolLmVocabulary(
  models: ModelStore,
): Promise<Vocabulary> {
  const files = await models.fetch([TOKENIZER, TOKENIZER_CONFIG]);
  const [{ model, added_tokens: added }, config] = await Promise.all(
    files.map(readJson),
  );
  const tokens = Object.keys(model.vocab).sort(
    (a, b) => model.vocab[a] - model.vocab[b],
  );
  return {
    preTokenizer: 'smollm',
    tokens,
    // The markers come first.
    types: tokens.map((_, id) =>
      id < added.length ? TOKEN_TYPES.control : TOKEN_TYPES.normal,
    ),
    merges: model.merges,
    begin: model.vocab[config.bos_token],
    end: model.vocab[config.eos_token],
    chatTemplate: config.chat_template,
  };
}

/** llama.cpp rotates neighbouring rows of a head, where the original pairs its two halves. */
function interleaveHeads(matrix: Buffer) {
  const rowBytes = SHAPE.width * 2;
  const headRows = SHAPE.width / SHAPE.heads;
  return Buffer.concat(
    Array.from({ length: matrix.length / rowBytes }, (_, row) => {
      const inHead = row % headRows;
      const from = row - inHead + (inHead >> 1) + (inHead % 2) * (headRows / 2);
      return matrix.subarray(from * rowBytes, (from + 1) * rowBytes);
    }),
  );
}

/** A BF16 number is the upper half of an F32. */
function widen(numbers: Buffer) {
  const bits = Uint32Array.from(
    { length: numbers.length / 2 },
    (_, index) => numbers.readUInt16LE(index * 2) << 16,
  );
  return new Uint8Array(bits.buffer);
}

function convert(original: string, shape: number[], data: Buffer): Tensor {
  const name = GGUF_NAMES.reduce(
    (text, [from, to]) => text.replace(from, to),
    original,
  );
  if (shape.length === 1) {
    return { name, shape, type: GGMLQuantizationType.F32, data: widen(data) };
  }
  return {
    name,
    shape: shape.toReversed(),
    type: GGMLQuantizationType.BF16,
    data: /attn_[qk]\./.test(name) ? interleaveHeads(data) : data,
  };
}

type SafetensorsIndex = Record<
  string,
  { shape: number[]; data_offsets: [number, number] }
>;

/** SmolLM2's safetensors as the pieces of a GGUF file. */
export async function smolLmAsGguf(models: ModelStore) {
  const [file] = await models.fetch([WEIGHTS]);
  const bytes = await readFile(file);
  const dataStart = 8 + Number(bytes.readBigUInt64LE());
  const index: SafetensorsIndex = JSON.parse(
    bytes.toString('utf8', 8, dataStart),
  );
  const tensors = Object.entries(index)
    .filter(([name]) => name !== '__metadata__')
    .map(([name, { shape, data_offsets: range }]) =>
      convert(name, shape, bytes.subarray(dataStart).subarray(...range)),
    );
  return ggufPieces(SHAPE, await smolLmVocabulary(models), tensors);
}
