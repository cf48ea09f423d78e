import { HEAD_WIDTH, type WhisperConfig } from '../files';
import type { Graph, Value } from './graph';
import type { WeightReader, Weights } from './safetensors';

/** AVX2 adds pairs of products in 16 bits, which larger weights would overflow. */
const LARGEST_WEIGHT = 63;

/** Transposes a matrix into 8-bit integers, with a scale for each output. */
function quantise({ shape: [outputs = 0, inputs = 0], values }: Weights) {
  const matrix = new Int8Array(values.length);
  const scales = new Float32Array(outputs).map((_, output) => {
    const row = values.subarray(output * inputs, (output + 1) * inputs);
    let peak = 0;
    for (let input = 0; input < inputs; input++) {
      peak = Math.max(peak, Math.abs(row[input]!));
    }
    const scale = peak / LARGEST_WEIGHT;
    for (let input = 0; input < inputs; input++) {
      matrix[input * outputs + output] = Math.round(row[input]! / scale);
    }
    return scale;
  });
  return { matrix, scales, dims: [inputs, outputs] };
}

/**
 * The parts that the encoder and the decoder share, by the names of the model's tensors.
 *
 * An 8-bit product rounds all of its input on one scale. Where a few rows are
 * far larger than the rest, `evenRows` halves the error that this makes.
 */
export function layersOf(
  graph: Graph,
  read: WeightReader,
  config: WhisperConfig,
  { evenRows = false } = {},
) {
  function tensor(name: string) {
    const { values, shape } = read(name);
    return graph.weights(values, shape);
  }

  const add = (a: Value, b: Value) => graph.op('Add', [a, b]);
  const reshape = (x: Value, ...shape: number[]) =>
    graph.op('Reshape', [x, graph.integers(...shape)]);
  const transpose = (x: Value, ...perm: number[]) =>
    graph.op('Transpose', [x], { perm });

  function linear(x: Value, name: string, { biased = true } = {}) {
    const { matrix, scales, dims } = quantise(read(`${name}.weight`));
    const weights = [graph.weights(matrix, dims), graph.weights(scales)];
    const bias = biased ? tensor(`${name}.bias`) : '';
    if (!evenRows) {
      return graph.op('DynamicQuantizeMatMul', [x, ...weights, '', bias]);
    }
    const peaks = graph.op('ReduceMax', [graph.op('Abs', [x])], { axes: [-1] });
    const evened = graph.op('Div', [x, peaks]);
    const product = graph.op('DynamicQuantizeMatMul', [evened, ...weights]);
    const restored = graph.op('Mul', [product, peaks]);
    return bias ? add(restored, bias) : restored;
  }

  const weightAndBias = (name: string) => [
    tensor(`${name}.weight`),
    tensor(`${name}.bias`),
  ];

  const norm = (x: Value, name: string) =>
    graph.op('LayerNormalization', [x, ...weightAndBias(name)]);

  const embed = (indices: Value, name: string) =>
    graph.op('Gather', [tensor(`${name}.weight`), indices]);

  const keyAndValue = (x: Value, name: string) => [
    linear(x, `${name}.k_proj`, { biased: false }),
    linear(x, `${name}.v_proj`),
  ];

  function attentionBlock(
    x: Value,
    name: string,
    bias: Value,
    attended = keyAndValue,
  ) {
    const normed = norm(x, `${name}_layer_norm`);
    const query = linear(normed, `${name}.q_proj`);
    const mixed = graph.op(
      'MultiHeadAttention',
      [query, ...attended(normed, name), '', '', bias],
      { num_heads: config.d_model / HEAD_WIDTH },
    );
    return add(x, linear(mixed, `${name}.out_proj`));
  }

  function feedForwardBlock(x: Value, layer: string) {
    const wide = linear(norm(x, `${layer}.final_layer_norm`), `${layer}.fc1`);
    return add(x, linear(graph.op('Gelu', [wide]), `${layer}.fc2`));
  }

  return {
    add,
    attentionBlock,
    embed,
    feedForwardBlock,
    keyAndValue,
    linear,
    norm,
    reshape,
    transpose,
    weightAndBias,
  };
}
