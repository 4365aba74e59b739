import { create, fromBinary, toBinary } from "@bufbuild/protobuf";
import {
  type GraphProto,
  ModelProtoSchema,
  TensorProto_DataType,
  TensorProtoSchema,
  type TypeProto_Tensor,
  type ValueInfoProto,
} from "onnx-buf";

const SCALES_NAME = "upsampling_scales";
/** For batch, channel, height and width. */
const UPSAMPLING_SCALES = [1, 1, 2, 2];

function nameImageDimensions({ type }: ValueInfoProto): void {
  const [, , height, width] = (type!.value.value as TypeProto_Tensor).shape!.dim;
  height!.value = { case: "dimParam", value: "height" };
  width!.value = { case: "dimParam", value: "width" };
}

function removeUnusedNodes(graph: GraphProto): void {
  const usedNames = new Set(graph.output.map(({ name }) => name));
  // The loop also visits the names that it adds.
  for (const name of usedNames) {
    const producer = graph.node.find(({ output }) => output.includes(name));
    for (const inputName of producer?.input ?? []) usedNames.add(inputName);
  }
  graph.node = graph.node.filter(({ output }) => output.some((name) => usedNames.has(name)));
  graph.initializer = graph.initializer.filter(({ name }) => usedNames.has(name));
}

/**
 * ISNet is fully convolutional, but its ONNX file fixes each upsampling to the size that a 1024 px
 * input gives. Returns the same network for any height and width that are multiples of 64.
 */
export function makeSizeDynamic(modelFile: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, modelFile);
  const graph = model.graph!;
  // The other outputs serve training. Every upsampling that leads to the first doubles the size.
  graph.output = graph.output.slice(0, 1);
  graph.initializer.push(
    create(TensorProtoSchema, {
      name: SCALES_NAME,
      dataType: TensorProto_DataType.FLOAT,
      dims: [BigInt(UPSAMPLING_SCALES.length)],
      floatData: UPSAMPLING_SCALES,
    }),
  );
  for (const node of graph.node.filter(({ opType }) => opType === "Resize")) {
    // The inputs are the tensor, an optional region and the scales.
    node.input = [node.input[0]!, "", SCALES_NAME];
  }
  [...graph.input, ...graph.output].forEach(nameImageDimensions);
  graph.valueInfo = [];
  removeUnusedNodes(graph);
  return toBinary(ModelProtoSchema, model);
}
