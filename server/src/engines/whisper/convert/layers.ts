import type { Graph, Value } from './graph';
import type { WeightReader, Weights } from './safetensors';

/** AVX2 adds pairs of products in 16 bits, which larger weights would overflow. */
const LARGEST_WEIGHT = 63;

/** Transposes a matrix into 8-bit integers, with a scale for each output. */
function quantise({ shape: [outputs = 0, inputs = 0], values }: Weights) {
  const matrix = new Int8Array(values.length);
  const scales = new Float32Array(outputs).map((_, output) => {
    const row = values.subarray(output * inputs, (output + 1) * inputs);
    const peak = row.reduce((most, x) => Math.max(most, Math.abs(x)), 0);
    const scale = peak / LARGEST_WEIGHT;
    row.forEach((weight, input) => {
      matrix[input * outputs + output] = Math.round(weight / scale);
    });
    return scale;
  });
  return { matrix, scales, dims: [inputs, outputs] };
}

/** The parts that the encoder and the decoder share. Names are those of the model's tensors. */
export function layersOf(graph: Graph, read: WeightReader) {
  function tensor(name: string) {
    const { values, shape } = read(name);
    return graph.weights(values, shape);
  }

  const add = (a: Value, b: Value) => graph.op('Add', [a, b]);

  // The operator rounds all of its input on one scale, and a few rows are far
  // larger than the rest. Evening the rows out first halves the error.
  function linear(x: Value, name: string, { biased = true } = {}) {
    const { matrix, scales, dims } = quantise(read(`${name}.weight`));
    const peaks = graph.op('ReduceMax', [graph.op('Abs', [x])], { axes: [-1] });
    const evened = graph.op('DynamicQuantizeMatMul', [
      graph.op('Div', [x, peaks]),
      graph.weights(matrix, dims),
      graph.weights(scales),
    ]);
    const product = graph.op('Mul', [evened, peaks]);
    return biased ? add(product, tensor(`${name}.bias`)) : product;
  }

  const weightAndBias = (name: string) => [
    tensor(`${name}.weight`),
    tensor(`${name}.bias`),
  ];

  const norm = (x: Value, name: string) =>
    graph.op('LayerNormalization', [x, ...weightAndBias(name)]);

  const embed = (indices: Value, name: string) =>
    graph.op('Gather', [tensor(`${name}.weight`), indices]);

  const query = (x: Value, name: string) => linear(x, `${name}.q_proj`);

  const keyAndValue = (x: Value, name: string) => [
    linear(x, `${name}.k_proj`, { biased: false }),
    linear(x, `${name}.v_proj`),
  ];

  const attentionBlock = (
    x: Value,
    name: string,
    attend: (normed: Value, name: string) => Value,
  ) =>
    add(
      x,
      linear(attend(norm(x, `${name}_layer_norm`), name), `${name}.out_proj`),
    );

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
    query,
    weightAndBias,
  };
}
