/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import { create as createQrCode, type BitMatrix } from "qrcode";

const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns SVG path data with one rectangle for each horizontal run of dark modules. */
function traceModules({ size, data }: BitMatrix): string {
  let pathData = "";
  for (let row = 0; row < size; row++) {
    const bits = data.subarray(row * size, (row + 1) * size).join("");
    for (const { 0: run, index } of bits.matchAll(/1+/g)) {
      pathData += `M${index} ${row}h${run.length}v1H${index}z`;
    }
  }
  return pathData;
}

export function QrCode({ url }: { url: string }): VNode {
  const { modules } = createQrCode(url, { errorCorrectionLevel: "M" });
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const side = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  return (
    <svg class="code" viewBox={`${origin} ${origin} ${side} ${side}`}>
      <path d={traceModules(modules)} />
    </svg>
  );
}
