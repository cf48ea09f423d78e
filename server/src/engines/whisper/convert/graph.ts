import { appendFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { AttributeType } = AttributeProto;
const { DataLocation, DataType } = TensorProto;

const PAGE_BYTES = 4096;
/** onnxruntime's own fused operators. */
const FUSED_DOMAIN = 'com.microsoft';
const FUSED = ['DynamicQuantizeMatMul', 'Gelu', 'MultiHeadAttention'];

/** The name of a tensor in the graph. An empty one leaves an optional input out. */
export type Value = string;
type Attributes = Record<string, number | number[]>;
type ElementType = keyof typeof DataType;

const toValueInfo = (name: Value, type: ElementType) => ({
  name,
  type: { tensorType: { elemType: DataType[type] } },
});

const toAttributes = (attributes: Attributes) =>
  Object.entries(attributes).map(([name, value]) =>
    Array.isArray(value)
      ? { name, type: AttributeType.INTS, ints: value }
      : { name, type: AttributeType.INT, i: value },
  );

/** Writes an ONNX graph. Weights go straight to a file beside it, so few are in memory at once. */
export class Graph {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];
  private readonly constants: onnx.ITensorProto[] = [];
  private weightBytes = 0;

  constructor(private readonly file: string) {}

  input(name: Value, type: ElementType = 'FLOAT'): Value {
    this.inputs.push(toValueInfo(name, type));
    return name;
  }

  output(name: Value, value: Value, type: ElementType = 'FLOAT') {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push(toValueInfo(name, type));
  }

  op(opType: string, input: Value[], attributes?: Attributes): Value {
    return this.opWithOutputs(1, opType, input, attributes)[0]!;
  }

  opWithOutputs(
    count: number,
    opType: string,
    input: Value[],
    attributes: Attributes = {},
  ): Value[] {
    const name = `${opType}.${this.nodes.length}`;
    const output = Array.from({ length: count }, (_, at) => `${name}.${at}`);
    this.nodes.push({
      opType,
      domain: FUSED.includes(opType) ? FUSED_DOMAIN : '',
      input,
      output,
      attribute: toAttributes(attributes),
    });
    return output;
  }

  integers(...int64Data: number[]): Value {
    return this.constant({
      dataType: DataType.INT64,
      dims: [int64Data.length],
      int64Data,
    });
  }

  scalar(value: number): Value {
    return this.constant({ dataType: DataType.FLOAT, floatData: [value] });
  }

  weights(values: Float32Array | Int8Array, dims = [values.length]): Value {
    const file = `${this.file}.weights`;
    const place = {
      location: path.basename(file),
      offset: this.weightBytes,
      length: values.byteLength,
    };
    // Whole pages, which onnxruntime maps and reads only as they are needed.
    const padding = Buffer.alloc(-values.byteLength & (PAGE_BYTES - 1));
    appendFileSync(
      file,
      new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
    );
    appendFileSync(file, padding);
    this.weightBytes += values.byteLength + padding.length;
    return this.constant({
      dataType: values instanceof Int8Array ? DataType.INT8 : DataType.FLOAT,
      dims,
      dataLocation: DataLocation.EXTERNAL,
      externalData: Object.entries(place).map(([key, value]) => ({
        key,
        value: String(value),
      })),
    });
  }

  save() {
    const model = ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: 17 }, { domain: FUSED_DOMAIN, version: 1 }],
      graph: {
        name: path.basename(this.file),
        node: this.nodes,
        input: this.inputs,
        output: this.outputs,
        initializer: this.constants,
      },
    });
    writeFileSync(this.file, model.finish());
  }

  private constant(tensor: onnx.ITensorProto): Value {
    const name = `constant.${this.constants.length}`;
    this.constants.push({ name, ...tensor });
    return name;
  }
}
