import { availableParallelism } from "node:os";
import sharp from "sharp";
import { createSharpPipeline } from "../image/convert-image";
import type { Raster, RgbImage } from "../image/raster";

const MODEL_SIZE_PX = 1024;
const MODEL_PIXEL_COUNT = MODEL_SIZE_PX * MODEL_SIZE_PX;
const INPUT_MEAN = 128;
const INPUT_RANGE = 256;

/** One byte per pixel: the probability of foreground, from 0 to 255. */
export type Matte = Raster<Uint8Array>;

export interface Segmenter {
  /** Returns the matte of the salient object, with the dimensions of `image`. */
  segment(image: RgbImage): Promise<Matte>;
  dispose(): Promise<void>;
}

async function createModelInput(image: RgbImage): Promise<Float32Array> {
  const pixels = await createSharpPipeline(image)
    .resize(MODEL_SIZE_PX, MODEL_SIZE_PX, { fit: "fill" })
    .raw()
    .toBuffer();
  const planes = new Float32Array(3 * MODEL_PIXEL_COUNT);
  for (let channel = 0; channel < 3; channel++) {
    for (let index = 0; index < MODEL_PIXEL_COUNT; index++) {
      const value = pixels[3 * index + channel]!;
      planes[channel * MODEL_PIXEL_COUNT + index] = (value - INPUT_MEAN) / INPUT_RANGE;
    }
  }
  return planes;
}

async function createMatte(output: Float32Array, width: number, height: number): Promise<Matte> {
  const bytes = new Uint8ClampedArray(output.map((probability) => 255 * probability));
  const raw = { width: MODEL_SIZE_PX, height: MODEL_SIZE_PX, channels: 1 } as const;
  const data = await sharp(bytes, { raw })
    .resize(width, height, { fit: "fill" })
    .extractChannel(0)
    .raw()
    .toBuffer();
  return { width, height, data };
}

/**
 * Loads an ONNX model with ISNet's interface: the input is `[1, 3, 1024, 1024]` RGB as
 * `(value - 128) / 256`, and the first output is a `[1, 1, 1024, 1024]` mask from 0 to 1.
 */
export async function createSegmenter(modelPath: string): Promise<Segmenter> {
  // ONNX Runtime sends telemetry unless this is set before it initialises.
  process.env.ORT_DISABLE_TELEMETRY = "1";
  const { InferenceSession, Tensor } = await import("onnxruntime-node");
  const session = await InferenceSession.create(modelPath, {
    // The default counts the host's cores, not the ones that this process may use.
    intraOpNumThreads: availableParallelism(),
    // Memory patterns allocate a second 1.1 GB block from the second pass on, and save no time.
    enableMemPattern: false,
    // Idle inference threads would otherwise spin and take CPU time from the worker pool.
    extra: { session: { intra_op: { allow_spinning: "0" } } },
  });
  const inputName = session.inputNames[0]!;
  const outputName = session.outputNames[0]!;

  return {
    async segment(image: RgbImage): Promise<Matte> {
      const input = new Tensor(await createModelInput(image), [1, 3, MODEL_SIZE_PX, MODEL_SIZE_PX]);
      const outputs = await session.run({ [inputName]: input }, [outputName]);
      return createMatte(outputs[outputName]!.data as Float32Array, image.width, image.height);
    },
    dispose: (): Promise<void> => session.release(),
  };
}
