import { availableParallelism } from "node:os";
import sharp from "sharp";
import { createSharpPipeline } from "../image/convert-image";
import { createMask, type Raster, type RgbImage } from "../image/raster";

const INPUT_MEAN = 128;
const INPUT_RANGE = 256;

/** One byte per pixel: the probability of foreground, from 0 to 255. */
export type Matte = Raster<Uint8Array>;

export interface Segmenter {
  /**
   * Returns the matte of the salient object, with the dimensions of `image`. The network reads the
   * image stretched to a square of `sizePx`, a multiple of 64. Its time grows with that area.
   */
  segmentImage(image: RgbImage, sizePx: number): Promise<Matte>;
  dispose(): Promise<void>;
}

async function createModelInput(image: RgbImage, sizePx: number): Promise<Float32Array> {
  const pixels = await createSharpPipeline(image)
    .resize(sizePx, sizePx, { fit: "fill" })
    .raw()
    .toBuffer();
  const pixelCount = sizePx * sizePx;
  const planes = new Float32Array(3 * pixelCount);
  for (let channel = 0; channel < 3; channel++) {
    for (let index = 0; index < pixelCount; index++) {
      const value = pixels[3 * index + channel]!;
      planes[channel * pixelCount + index] = (value - INPUT_MEAN) / INPUT_RANGE;
    }
  }
  return planes;
}

async function createMatte(
  output: Float32Array,
  sizePx: number,
  { width, height }: RgbImage,
): Promise<Matte> {
  const bytes = new Uint8ClampedArray(output.map((probability) => 255 * probability));
  const raw = { width: sizePx, height: sizePx, channels: 1 } as const;
  const data = await sharp(bytes, { raw })
    .resize(width, height, { fit: "fill" })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const matte = createMask(width, height);
  matte.data.set(data);
  return matte;
}

/**
 * Loads an ONNX model whose input is `[1, 3, height, width]` RGB as `(value - 128) / 256`, and whose
 * first output is a `[1, 1, height, width]` mask from 0 to 1. Both sizes must be dynamic.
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
  const input = session.inputMetadata[0]!;
  const outputName = session.outputNames[0]!;
  if (!input.isTensor || input.shape.slice(2).some((size) => typeof size === "number")) {
    await session.release();
    throw new Error(
      `${modelPath} has a fixed input size; replace it with npm run export:segmentation-model`,
    );
  }

  return {
    async segmentImage(image: RgbImage, sizePx: number): Promise<Matte> {
      const tensor = new Tensor(await createModelInput(image, sizePx), [1, 3, sizePx, sizePx]);
      const outputs = await session.run({ [input.name]: tensor }, [outputName]);
      return createMatte(outputs[outputName]!.data as Float32Array, sizePx, image);
    },
    dispose: (): Promise<void> => session.release(),
  };
}
