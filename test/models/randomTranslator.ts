import { createHash } from 'node:crypto';
import { GGMLQuantizationType } from '@huggingface/gguf';
import type { ModelStore } from '../../server/src/models/types';
import { derivedFile } from './derivedFile';
import { ggufPieces, TOKEN_TYPES, type Shape, type Tensor } from './gguf';
import { smolLmVocabulary } from './smolLm';

const { F32, Q4_K, Q6_K } = GGMLQuantizationType;

export const TRANSLATOR_SHAPE: Shape = {
  architecture: 'hunyuan-dense',
  layers: 32,
  width: 2048,
  feedForward: 6144,
  heads: 16,
  keyValueHeads: 4,
  contextLength: 8192,
  ropeBase: 10000,
  normEpsilon: 1e-5,
};
const TOKEN_COUNT = 120818;
const MARKERS = new Map([
  [120000, '<｜hy_begin▁of▁sentence｜>'],
  [120006, '<｜hy_User｜>'],
  [120007, '<｜hy_Assistant｜>'],
  [120020, '<｜hy_place▁holder▁no▁2｜>'],
]);

/** A block holds 256 weights, and F16 scales that must be small for the sums to stay finite. */
const BLOCK_WEIGHTS = 256;
const BLOCKS = {
  [Q4_K]: { bytes: 144, scalesAt: 0, scales: [0x0400, 0x0f80] },
  [Q6_K]: { bytes: 210, scalesAt: 208, scales: [0x0400] },
};
/** A prime, so that rows differ although the blocks repeat. */
const DISTINCT_BLOCKS = 4099;

function matrix(
  name: string,
  type: keyof typeof BLOCKS,
  columns: number,
  rows: number,
): Tensor {
  const { bytes, scalesAt, scales } = BLOCKS[type];
  const blocks = createHash('shake128', {
    outputLength: bytes * DISTINCT_BLOCKS,
  })
    .update(name)
    .digest();
  for (let at = scalesAt; at < blocks.length; at += bytes) {
    scales.forEach((scale, index) =>
      blocks.writeUInt16LE(scale, at + 2 * index),
    );
  }
  const data = Buffer.alloc(((columns * rows) / BLOCK_WEIGHTS) * bytes, blocks);
  return { name: `${name}.weight`, shape: [columns, rows], type, data };
}

const norm = (name: string, size: number): Tensor => ({
  name: `${name}.weight`,
  shape: [size],
  type: F32,
  data: new Uint8Array(new Float32Array(size).fill(1).buffer),
});

function layer(shape: Shape, index: number) {
  const { layers, width, feedForward } = shape;
  const head = width / shape.heads;
  const keys = head * shape.keyValueHeads;
  // Q4_K_M gives more bits to the first and last eighth of the layers, and every third between.
  const eighth = layers / 8;
  const mixed =
    index < eighth || index >= 7 * eighth || (index - eighth) % 3 === 2
      ? Q6_K
      : Q4_K;
  const at = `blk.${index}`;
  return [
    norm(`${at}.attn_norm`, width),
    norm(`${at}.attn_q_norm`, head),
    norm(`${at}.attn_k_norm`, head),
    norm(`${at}.ffn_norm`, width),
    matrix(`${at}.attn_q`, Q4_K, width, width),
    matrix(`${at}.attn_k`, Q4_K, width, keys),
    matrix(`${at}.attn_v`, mixed, width, keys),
    matrix(`${at}.attn_output`, Q4_K, width, width),
    matrix(`${at}.ffn_gate`, Q4_K, width, feedForward),
    matrix(`${at}.ffn_up`, Q4_K, width, feedForward),
    matrix(`${at}.ffn_down`, mixed, feedForward, width),
  ];
}

/** SmolLM2's tokens, filled up to Hy-MT's count, with its markers and its wrong end token. */
async function vocabularyLikeHyMt(models: ModelStore) {
  const { tokens: real, merges } = await smolLmVocabulary(models);
  const tokens = Array.from(
    { length: TOKEN_COUNT },
    (_, id) => MARKERS.get(id) ?? real[id] ?? `Ġfiller${id}`,
  );
  const [begin, user, assistant, end] = MARKERS.values();
  return {
    preTokenizer: 'hunyuan-dense',
    tokens,
    types: tokens.map((_, id) =>
      MARKERS.has(id) ? TOKEN_TYPES.control : TOKEN_TYPES.normal,
    ),
    merges,
    begin: 120000,
    end: tokens.indexOf('$'),
    chatTemplate: [
      `${begin}{% for m in messages %}`,
      `{% if m.role == 'user' %}${user}{{ m.content }}`,
      `{% elif m.role == 'assistant' %}${assistant}{{ m.content }}${end}`,
      '{% else %}{{ m.content }}{% endif %}{% endfor %}',
      `{% if add_generation_prompt %}${assistant}{% endif %}`,
    ].join(''),
  };
}

/** A row of zeros never wins, so the model writes only plain words, and never stops by itself. */
function embeddings(width: number, tokens: string[]) {
  const tensor = matrix('token_embd', Q6_K, width, tokens.length);
  const rowBytes = tensor.data.length / tokens.length;
  tokens.forEach((token, row) => {
    if (!/^Ġ?\w+$/.test(token)) {
      tensor.data.fill(0, row * rowBytes, (row + 1) * rowBytes);
    }
  });
  return tensor;
}

/** Random weights in the default translator's architecture: its cost, with none of its sense. */
export const randomTranslatorFile = (models: ModelStore, shape: Shape) =>
  derivedFile(
    models.folder,
    `random-translator-${shape.layers}x${shape.width}.gguf`,
    async () => {
      const vocabulary = await vocabularyLikeHyMt(models);
      return ggufPieces(shape, vocabulary, [
        embeddings(shape.width, vocabulary.tokens),
        norm('output_norm', shape.width),
        ...Array.from({ length: shape.layers }, (_, index) =>
          layer(shape, index),
        ).flat(),
      ]);
    },
  );
