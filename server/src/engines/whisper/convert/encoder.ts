import { HEAD_WIDTH, type WhisperConfig } from '../files';
import type { Graph } from './graph';
import { layersOf } from './layers';
import type { WeightReader } from './safetensors';
import { spectrogram } from './spectrogram';

/**
 * From `samples`, and a place in the window (`positions`) and a weight in
 * attention (`bias`) for each 20 ms of them, to the keys and values that each
 * decoder layer attends to (`audio.*`).
 */
export function writeEncoder(
  graph: Graph,
  read: WeightReader,
  config: WhisperConfig,
  melFilters: number[][],
) {
  const layers = layersOf(graph, read, config, { evenRows: true });
  const heads = config.d_model / HEAD_WIDTH;
  const positions = graph.input('positions', 'INT32');
  const length = graph.op('Shape', [positions]);
  const bias = graph.op('Expand', [
    graph.input('bias'),
    graph.op('Concat', [graph.integers(1, 1), length, length], { axis: 0 }),
  ]);

  let x = spectrogram(graph, graph.input('samples'), melFilters);
  for (const stride of [1, 2]) {
    const filter = layers.weightAndBias(`model.encoder.conv${stride}`);
    x = graph.op('Conv', [x, ...filter], { pads: [1, 1], strides: [stride] });
    x = graph.op('Gelu', [x]);
  }
  x = layers.add(
    layers.transpose(x, 0, 2, 1),
    layers.embed(positions, 'model.encoder.embed_positions'),
  );

  for (let index = 0; index < config.encoder_layers; index++) {
    const layer = `model.encoder.layers.${index}`;
    x = layers.attentionBlock(x, `${layer}.self_attn`, bias);
    x = layers.feedForwardBlock(x, layer);
  }
  x = layers.norm(x, 'model.encoder.layer_norm');

  for (let index = 0; index < config.decoder_layers; index++) {
    layers
      .keyAndValue(x, `model.decoder.layers.${index}.encoder_attn`)
      .forEach((value, part) => {
        const byHead = layers.reshape(value, 1, -1, heads, HEAD_WIDTH);
        graph.output(
          `audio.${index}.${part}`,
          layers.transpose(byHead, 0, 2, 1, 3),
        );
      });
  }
  graph.save();
}
