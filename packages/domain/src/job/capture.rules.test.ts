import { describe, expect, it } from "vitest";
import {
  measureSharpness,
  MIN_SHARPNESS,
  SHARPNESS_SAMPLE_SIZE_PX as SIZE_PX,
} from "./capture.rules";

/** Measures a plain disc on a plain ground, whose rim fades over `edgeWidthPx`. */
function measureDisc({ edgeWidthPx, contrast }) {
  const rgba = new Uint8Array(SIZE_PX * SIZE_PX * 4);
  for (let y = 0; y < SIZE_PX; y++) {
    for (let x = 0; x < SIZE_PX; x++) {
      const distancePx = Math.hypot(x - SIZE_PX / 2, y - SIZE_PX / 2) - SIZE_PX / 3;
      rgba[(y * SIZE_PX + x) * 4 + 1] =
        20 + contrast / (1 + Math.exp((4 * distancePx) / edgeWidthPx));
    }
  }
  return measureSharpness(rgba, SIZE_PX);
}

describe("measureSharpness", () => {
  it("accepts a smooth dish with a sharp rim", () => {
    expect(measureDisc({ edgeWidthPx: 1, contrast: 200 })).toBeGreaterThan(MIN_SHARPNESS);
  });

  it("accepts the same dish in dim light", () => {
    expect(measureDisc({ edgeWidthPx: 1, contrast: 50 })).toBeGreaterThan(MIN_SHARPNESS);
  });

  it("refuses a blurred rim of high contrast", () => {
    expect(measureDisc({ edgeWidthPx: 6, contrast: 200 })).toBeLessThan(MIN_SHARPNESS);
  });

  it("refuses an image without detail", () => {
    expect(measureDisc({ edgeWidthPx: 1, contrast: 0 })).toBe(0);
  });
});
