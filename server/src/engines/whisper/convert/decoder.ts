import { CHOICES, type WhisperConfig } from '../files';
import type { Graph, Value } from './graph';
import { layersOf } from './layers';
import type { WeightReader } from './safetensors';

/**
 * Takes new `tokens` and their `positions`, the states of earlier ones (`past`),
 * a `mask` of which sees which, and the encoder's `audio.*` and `bias`. For each
 * new token it gives its keys and values in all layers (`states`), and the
 * likeliest `choices` that `bans` leaves, with their log probabilities (`scores`).
 */
export function writeDecoder(
  graph: Graph,
  read: WeightReader,
  config: WhisperConfig,
) {
  const layers = layersOf(graph, read, config);
  const tokens = graph.input('tokens', 'INT32');
  const mask = graph.input('mask');
  const rows = graph.op('Shape', [layers.reshape(tokens, 1, 1, -1, 1)]);
  const bias = graph.op('Expand', [graph.input('bias'), rows]);
  const past = graph.input('past');
  const states: Value[] = [];

  /** Adds keys or values to the new tokens' states, and puts the earlier tokens' before them. */
  function withPast(value: Value) {
    const start = (states.push(value) - 1) * config.d_model;
    const slice = [start, start + config.d_model, -1].map(at =>
      graph.integers(at),
    );
    return graph.op('Concat', [graph.op('Slice', [past, ...slice]), value], {
      axis: 1,
    });
  }

  let x = layers.add(
    layers.embed(tokens, 'model.decoder.embed_tokens'),
    layers.embed(
      graph.input('positions', 'INT32'),
      'model.decoder.embed_positions',
    ),
  );
  for (let index = 0; index < config.decoder_layers; index++) {
    const layer = `model.decoder.layers.${index}`;
    x = layers.attentionBlock(x, `${layer}.self_attn`, mask, (normed, name) =>
      layers.keyAndValue(normed, name).map(withPast),
    );
    x = layers.attentionBlock(x, `${layer}.encoder_attn`, bias, () =>
      [0, 1].map(part => graph.input(`audio.${index}.${part}`)),
    );
    x = layers.feedForwardBlock(x, layer);
  }
  graph.output('states', graph.op('Concat', states, { axis: -1 }));

  x = layers.norm(x, 'model.decoder.layer_norm');
  x = layers.linear(x, 'model.decoder.embed_tokens', { biased: false });
  x = graph.op('LogSoftmax', [layers.add(x, graph.input('bans'))]);
  const [scores, choices] = graph.opWithOutputs(2, 'TopK', [
    x,
    graph.integers(CHOICES),
  ]);
  graph.output('scores', scores!);
  graph.output('choices', choices!, 'INT64');
  graph.save();
}
