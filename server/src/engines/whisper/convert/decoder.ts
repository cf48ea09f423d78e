import { HEAD_WIDTH, type WhisperConfig } from '../files';
import type { Graph } from './graph';
import { layersOf } from './layers';
import type { WeightReader } from './safetensors';

/**
 * From new `tokens`, their `positions`, a `mask` of what each may attend to, the
 * encoder's `audio.*` and `bias`, and the keys and values of earlier tokens
 * (`past.*`), to the `logits` after each token and the longer past (`next.past.*`).
 */
export function writeDecoder(
  graph: Graph,
  read: WeightReader,
  config: WhisperConfig,
) {
  const layers = layersOf(graph, read);
  const heads = { num_heads: config.d_model / HEAD_WIDTH };
  const pair = (name: string) =>
    [0, 1].map(part => graph.input(`${name}.${part}`));
  const tokens = graph.input('tokens', 'INT32');
  const mask = graph.input('mask');
  const queries = graph.op('Reshape', [tokens, graph.integers(1, 1, -1, 1)]);
  const bias = graph.op('Expand', [
    graph.input('bias'),
    graph.op('Shape', [queries]),
  ]);

  let x = layers.add(
    layers.embed(tokens, 'model.decoder.embed_tokens'),
    layers.embed(
      graph.input('positions', 'INT32'),
      'model.decoder.embed_positions',
    ),
  );
  for (let index = 0; index < config.decoder_layers; index++) {
    const layer = `model.decoder.layers.${index}`;
    x = layers.attentionBlock(x, `${layer}.self_attn`, (normed, name) => {
      const [attended, ...past] = graph.opWithOutputs(
        3,
        'MultiHeadAttention',
        [
          layers.query(normed, name),
          ...layers.keyAndValue(normed, name),
          '',
          '',
          mask,
          ...pair(`past.${index}`),
        ],
        heads,
      );
      past.forEach((value, part) =>
        graph.output(`next.past.${index}.${part}`, value),
      );
      return attended!;
    });
    x = layers.attentionBlock(x, `${layer}.encoder_attn`, (normed, name) =>
      graph.op(
        'MultiHeadAttention',
        [layers.query(normed, name), ...pair(`audio.${index}`), '', '', bias],
        heads,
      ),
    );
    x = layers.feedForwardBlock(x, layer);
  }

  x = layers.norm(x, 'model.decoder.layer_norm');
  graph.output(
    'logits',
    layers.linear(x, 'model.decoder.embed_tokens', { biased: false }),
  );
  graph.save();
}
