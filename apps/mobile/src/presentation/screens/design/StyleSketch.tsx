import type { Design } from "@cloche/domain";
import { GUEST_STYLES, type Palette } from "@cloche/guest-menu";
import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { TILE_HEIGHT, TILE_WIDTH } from "./OptionStrip";

/** Each style's signature ornament, drawn in the top half of a tile. */
const ORNAMENTS: Record<Design["style"], (palette: Palette) => ReactElement> = {
  bistro: ([accent]) => (
    <>
      <Path d="M7 6h66v26H7zM10 9h60v20H10z" stroke={accent} strokeWidth={0.8} />
      <Path d="M26 19h28" stroke={accent} strokeWidth={4} />
    </>
  ),
  trattoria: ([accent]) => (
    <>
      <Path d="M0 15h80" stroke={accent} strokeWidth={30} strokeDasharray="6 6" opacity={0.5} />
      <Path d="M0 3h80M0 15h80M0 27h80" stroke={accent} strokeWidth={6} opacity={0.5} />
    </>
  ),
  nordic: ([accent, , text]) => (
    <>
      <Path d="M10 15h30" stroke={text} strokeWidth={3} />
      <Path d="M10 32h60" stroke={accent} strokeWidth={0.6} />
    </>
  ),
  deco: ([accent, , text]) => (
    <>
      <Path d="M0 0h80v34H0z" fill={text} />
      <Path
        d="M4 4h72v26H4zM22 30a18 18 0 0 1 36 0M40 30V12M40 30 27 17M40 30l13-13M40 30l-17-7M40 30l17-7M40 30l-7-17M40 30l7-17"
        stroke={accent}
        strokeWidth={0.8}
      />
    </>
  ),
  diner: ([accent, background, text]) => (
    <>
      <Path d="M24 13h32" stroke={accent} strokeWidth={16} strokeLinecap="round" />
      <Path d="M27 13h26" stroke={background} strokeWidth={4} />
      <Path d="M0 28h80M4 32h80" stroke={text} strokeWidth={4} strokeDasharray="4 4" />
    </>
  ),
  street: ([accent, , text]) => (
    <>
      <Path d="M0 0h80v28L0 36z" fill={accent} />
      <Path d="M10 11h44M10 21h28" stroke={text} strokeWidth={7} />
    </>
  ),
  garden: ([accent, background]) => (
    <>
      <Path d="M26 34V19a14 14 0 0 1 28 0v15z" fill={accent} />
      <Path d="M40 29q-9-1-9-11 9 1 9 11zM40 26q0-11 9-12 0 11-9 12z" fill={background} />
    </>
  ),
  izakaya: ([accent, background]) => (
    <>
      <Path d="M0 0h80v32H55V10h-2v22H27V10h-2v22H0z" fill={accent} />
      <Path d="M34 18a6 6 0 1 0 12 0 6 6 0 1 0-12 0" stroke={background} strokeWidth={2} />
    </>
  ),
  coastal: ([accent]) => (
    <>
      <Path
        d="M4 0v14M22 0v14M40 0v14M58 0v14M76 0v14"
        stroke={accent}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path d="M22 29q3-4 6 0t6 0 6 0 6 0 6 0 6 0" stroke={accent} strokeWidth={1.5} />
    </>
  ),
};

export function StyleSketch({ styleId }: { styleId: Design["style"] }): ReactElement {
  const { palette } = GUEST_STYLES[styleId];
  const [, background, text] = palette;
  return (
    <Svg width={TILE_WIDTH} height={TILE_HEIGHT} viewBox="0 0 80 64" fill="none">
      <Path d="M0 0h80v64H0z" fill={background} />
      {ORNAMENTS[styleId](palette)}
      <Path d="M10 44h34M62 44h8M10 54h26M62 54h8" stroke={text} strokeWidth={2.5} opacity={0.7} />
    </Svg>
  );
}
