import { type EncoderSpec, INPUT_SIZE, PATCH_SIZE } from './encoder-spec.ts';
import { GraphWriter } from './graph-writer.ts';
import { quantizeWeight, transposeWeight } from './linear-weights.ts';
import { SafetensorsReader } from './safetensors-reader.ts';

export type Precision = 'int8' | 'float32';

export interface GraphOptions {
  spec: EncoderSpec;
  precision: Precision;
  checkpointPath: string;
  outputDirectory: string;
}

interface GraphContext extends GraphOptions {
  graph: GraphWriter;
  checkpoint: SafetensorsReader;
}

const GRID_SIZE = INPUT_SIZE / PATCH_SIZE;
const PATCH_COUNT = GRID_SIZE * GRID_SIZE;

/**
 * Converts a DINOv2 checkpoint to ONNX. The input `pixels` is one normalized image. The output
 * `tokens` holds the class token of each of `spec.outputLayerIndexes`.
 */
export function writeDinov2Graph(options: GraphOptions): void {
  const { spec } = options;
  const graph = new GraphWriter(options.outputDirectory);
  const checkpoint = new SafetensorsReader(options.checkpointPath);
  const context = { ...options, graph, checkpoint };
  try {
    const outputTokens: string[] = [];
    let hidden = addEmbeddings(context);
    for (let layerIndex = 0; layerIndex < spec.layerCount; layerIndex++) {
      hidden = graph.addNode('Add', [hidden, addAttention(context, hidden, layerIndex)]);
      hidden = graph.addNode('Add', [hidden, addFeedForward(context, hidden, layerIndex)]);
      if (spec.outputLayerIndexes.includes(layerIndex)) {
        outputTokens.push(addClassToken(context, hidden));
      }
    }
    graph.writeModel(
      { name: 'pixels', shape: [1, 3, INPUT_SIZE, INPUT_SIZE] },
      { name: 'tokens', shape: [1, outputTokens.length, spec.hiddenSize] },
      graph.addNode('Concat', outputTokens, { axis: 1 }),
    );
  } finally {
    checkpoint.close();
  }
}

function addParameter({ graph, checkpoint }: GraphContext, name: string): string {
  return graph.addWeight(checkpoint.readTensor(name));
}

function addEmbeddings(context: GraphContext): string {
  const { graph, checkpoint } = context;
  const { hiddenSize } = context.spec;
  const prefix = 'embeddings.patch_embeddings.projection';
  const patches = graph.addNode(
    'Conv',
    ['pixels', addParameter(context, `${prefix}.weight`), addParameter(context, `${prefix}.bias`)],
    { strides: [PATCH_SIZE, PATCH_SIZE] },
  );

  const positions = checkpoint.readTensor('embeddings.position_embeddings').values;
  const classPosition = graph.addWeight({
    shape: [hiddenSize],
    values: positions.subarray(0, hiddenSize),
  });
  const patchPositions = addResizedPositions(context, positions.subarray(hiddenSize));

  const patchGrid = graph.addNode('Add', [patches, patchPositions]);
  const patchRow = graph.addNode('Reshape', [
    patchGrid,
    graph.addIntegers([1, hiddenSize, PATCH_COUNT]),
  ]);
  const patchTokens = graph.addNode('Transpose', [patchRow], { perm: [0, 2, 1] });
  const classToken = graph.addNode('Add', [
    addParameter(context, 'embeddings.cls_token'),
    classPosition,
  ]);
  return graph.addNode('Concat', [classToken, patchTokens], { axis: 1 });
}

/** Interpolates the checkpoint's square grid of position embeddings to `GRID_SIZE`. */
function addResizedPositions({ graph, spec }: GraphContext, values: Float32Array): string {
  const sourceSize = Math.sqrt(values.length / spec.hiddenSize);
  const source = graph.addWeight({ shape: [1, sourceSize, sourceSize, spec.hiddenSize], values });
  const channelsFirst = graph.addNode('Transpose', [source], { perm: [0, 3, 1, 2] });
  const targetShape = graph.addIntegers([1, spec.hiddenSize, GRID_SIZE, GRID_SIZE]);
  return graph.addNode('Resize', [channelsFirst, '', '', targetShape], { mode: 'cubic' });
}

function addAttention(context: GraphContext, hidden: string, layerIndex: number): string {
  const { graph, spec } = context;
  const prefix = `encoder.layer.${layerIndex}`;
  const normalized = addLayerNorm(context, hidden, `${prefix}.norm1`);
  const projections = ['query', 'key', 'value'].map((name) =>
    addLinear(context, normalized, `${prefix}.attention.attention.${name}`),
  );
  const attended = graph.addNode('MultiHeadAttention', projections, { num_heads: spec.headCount });
  const output = addLinear(context, attended, `${prefix}.attention.output.dense`);
  return graph.addNode('Mul', [output, addParameter(context, `${prefix}.layer_scale1.lambda1`)]);
}

function addFeedForward(context: GraphContext, hidden: string, layerIndex: number): string {
  const { graph, spec, precision } = context;
  const prefix = `encoder.layer.${layerIndex}`;
  const normalized = addLayerNorm(context, hidden, `${prefix}.norm2`);
  const activated = graph.addNode('Gelu', [addLinear(context, normalized, `${prefix}.mlp.fc1`)]);
  const output =
    precision === 'float32' || spec.float32LayerIndexes.includes(layerIndex)
      ? addLinear({ ...context, precision: 'float32' }, activated, `${prefix}.mlp.fc2`)
      : addPerTokenLinear(context, activated, `${prefix}.mlp.fc2`);
  return graph.addNode('Mul', [output, addParameter(context, `${prefix}.layer_scale2.lambda1`)]);
}

function addLinear(context: GraphContext, input: string, prefix: string): string {
  const product = addMatMul(context, input, prefix);
  return context.graph.addNode('Add', [product, addParameter(context, `${prefix}.bias`)]);
}

/** Scales each token to ±1 before quantization, so one outlier token does not erase the others. */
function addPerTokenLinear(context: GraphContext, input: string, prefix: string): string {
  const { graph } = context;
  const magnitude = graph.addNode('ReduceMax', [graph.addNode('Abs', [input])], { axes: [-1] });
  const product = addMatMul(context, graph.addNode('Div', [input, magnitude]), prefix);
  const rescaled = graph.addNode('Mul', [product, magnitude]);
  return graph.addNode('Add', [rescaled, addParameter(context, `${prefix}.bias`)]);
}

function addMatMul(
  { graph, checkpoint, precision }: GraphContext,
  input: string,
  prefix: string,
): string {
  const floatWeight = checkpoint.readTensor(`${prefix}.weight`);
  if (precision === 'float32')
    return graph.addNode('MatMul', [input, graph.addWeight(transposeWeight(floatWeight))]);
  const { weight, scale } = quantizeWeight(floatWeight);
  return graph.addNode('DynamicQuantizeMatMul', [
    input,
    graph.addWeight(weight),
    graph.addWeight(scale),
  ]);
}

function addLayerNorm(context: GraphContext, input: string, prefix: string): string {
  const parameters = [
    addParameter(context, `${prefix}.weight`),
    addParameter(context, `${prefix}.bias`),
  ];
  return context.graph.addNode('LayerNormalization', [input, ...parameters], { epsilon: 1e-6 });
}

function addClassToken(context: GraphContext, hidden: string): string {
  const { graph } = context;
  const classToken = graph.addNode('Gather', [hidden, graph.addIntegers([0])], { axis: 1 });
  return addLayerNorm(context, classToken, 'layernorm');
}
