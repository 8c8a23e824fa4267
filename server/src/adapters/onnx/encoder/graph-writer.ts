import { appendFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import onnxProto, { type onnx } from 'onnx-proto';
import { GRAPH_FILE_NAME } from './encoder-spec.ts';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { AttributeType } = AttributeProto;
const { DataType, DataLocation } = TensorProto;

const WEIGHTS_FILE_NAME = 'encoder.weights';
const CONTRIB_DOMAIN = 'com.microsoft';
const CONTRIB_OPERATORS = new Set(['DynamicQuantizeMatMul', 'Gelu', 'MultiHeadAttention']);

type AttributeValue = number | number[] | string;

interface ValueInfo {
  name: string;
  shape: number[];
}

/** Builds an ONNX model in `outputDirectory`, appending each weight to disk as it is added. */
export class GraphWriter {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];
  private weightsOffset = 0;

  constructor(private readonly outputDirectory: string) {
    writeFileSync(join(outputDirectory, WEIGHTS_FILE_NAME), '');
  }

  /** Returns the name of the node's output. */
  addNode(
    opType: string,
    input: string[],
    attributes: Record<string, AttributeValue> = {},
  ): string {
    const name = `${opType}_${this.nodes.length}`;
    this.nodes.push({
      name,
      opType,
      input,
      output: [name],
      domain: CONTRIB_OPERATORS.has(opType) ? CONTRIB_DOMAIN : '',
      attribute: Object.entries(attributes).map(([key, value]) => encodeAttribute(key, value)),
    });
    return name;
  }

  addWeight({ shape, values }: { shape: number[]; values: Float32Array | Int8Array }): string {
    const name = `weight_${this.initializers.length}`;
    const bytes = Buffer.from(values.buffer, values.byteOffset, values.byteLength);
    appendFileSync(join(this.outputDirectory, WEIGHTS_FILE_NAME), bytes);
    this.initializers.push({
      name,
      dims: shape,
      dataType: values instanceof Int8Array ? DataType.INT8 : DataType.FLOAT,
      dataLocation: DataLocation.EXTERNAL,
      externalData: [
        { key: 'location', value: WEIGHTS_FILE_NAME },
        { key: 'offset', value: String(this.weightsOffset) },
        { key: 'length', value: String(values.byteLength) },
      ],
    });
    this.weightsOffset += values.byteLength;
    return name;
  }

  addIntegers(values: number[]): string {
    const name = `integers_${this.initializers.length}`;
    this.initializers.push({
      name,
      dims: [values.length],
      dataType: DataType.INT64,
      int64Data: values,
    });
    return name;
  }

  /** Writes the graph file, exposing the value `resultName` as `output`. */
  writeModel(input: ValueInfo, output: ValueInfo, resultName: string): void {
    const model = ModelProto.encode({
      irVersion: 8,
      opsetImport: [
        { domain: '', version: 17 },
        { domain: CONTRIB_DOMAIN, version: 1 },
      ],
      graph: {
        name: 'encoder',
        node: [...this.nodes, { opType: 'Identity', input: [resultName], output: [output.name] }],
        initializer: this.initializers,
        input: [encodeValueInfo(input)],
        output: [encodeValueInfo(output)],
      },
    });
    writeFileSync(join(this.outputDirectory, GRAPH_FILE_NAME), model.finish());
  }
}

function encodeAttribute(name: string, value: AttributeValue): onnx.IAttributeProto {
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  if (Number.isInteger(value)) return { name, type: AttributeType.INT, i: value };
  return { name, type: AttributeType.FLOAT, f: value };
}

function encodeValueInfo({ name, shape }: ValueInfo): onnx.IValueInfoProto {
  const dim = shape.map((dimValue) => ({ dimValue }));
  return { name, type: { tensorType: { elemType: DataType.FLOAT, shape: { dim } } } };
}
