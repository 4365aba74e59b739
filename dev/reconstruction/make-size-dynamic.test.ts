import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fromJson, toBinary } from "@bufbuild/protobuf";
import { createSegmenter } from "@cloche/reconstruction";
import { ModelProtoSchema, TensorProto_DataType } from "onnx-buf";
import { expect, onTestFinished, test } from "vitest";
import { makeSizeDynamic } from "./make-size-dynamic";

function describeTensor(name: string, shape: number[]) {
  const dim = shape.map((dimValue) => ({ dimValue }));
  return { name, type: { tensorType: { elemType: TensorProto_DataType.FLOAT, shape: { dim } } } };
}

/** Sums the channels of every second pixel, and enlarges the result to 1024 px. */
const FIXED_SIZE_MODEL = toBinary(
  ModelProtoSchema,
  fromJson(ModelProtoSchema, {
    irVersion: 8,
    opsetImport: [{ version: 15 }],
    graph: {
      input: [describeTensor("input", [1, 3, 1024, 1024])],
      output: [describeTensor("output", [1, 1, 1024, 1024])],
      initializer: [
        {
          name: "weights",
          dataType: TensorProto_DataType.FLOAT,
          dims: [1, 3, 1, 1],
          floatData: [1, 1, 1],
        },
        {
          name: "sizes",
          dataType: TensorProto_DataType.INT64,
          dims: [4],
          int64Data: [1, 1, 1024, 1024],
        },
      ],
      node: [
        {
          opType: "Conv",
          input: ["input", "weights"],
          output: ["halved"],
          attribute: [{ name: "strides", type: "INTS", ints: [2, 2] }],
        },
        { opType: "Resize", input: ["halved", "", "", "sizes"], output: ["output"] },
      ],
    },
  }),
);

async function loadSegmenter(modelFile: Uint8Array) {
  const directory = await mkdtemp(path.join(tmpdir(), "cloche-model-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const modelPath = path.join(directory, "model.onnx");
  await writeFile(modelPath, modelFile);
  return createSegmenter(modelPath);
}

test("a converted model segments at another size", async () => {
  const segmenter = await loadSegmenter(makeSizeDynamic(FIXED_SIZE_MODEL));
  onTestFinished(() => segmenter.dispose());
  const whiteAboveBlack = { width: 10, height: 20, data: new Uint8Array(600).fill(255, 0, 300) };
  const { data } = await segmenter.segmentImage(whiteAboveBlack, 64);
  expect([data.at(0), data.at(-1)]).toEqual([255, 0]);
});

test("an unconverted model is refused with the command that replaces it", async () => {
  await expect(loadSegmenter(FIXED_SIZE_MODEL)).rejects.toThrow(
    "npm run export:segmentation-model",
  );
});
