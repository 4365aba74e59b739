import type { CaptureAngle } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Ellipse, G, Path } from "react-native-svg";
import { createTheme } from "@/config/theme";

interface CaptureOverlayProps {
  angle: CaptureAngle;
  isAligned: boolean;
}

/** The overlay lies on the camera's picture, so it has the dark theme's colours in both modes. */
const { colors } = createTheme("dark", "plum");

const PLATE_RADIUS = 115;

/** A round plate as each angle sees it. From the side, it lies below the middle of the dish. */
const PLATE_OUTLINES: Record<CaptureAngle, { cy: number; ry: number }> = {
  front: { cy: 230, ry: PLATE_RADIUS * 0.3 },
  oblique: { cy: 215, ry: PLATE_RADIUS * 0.7 },
  top: { cy: 200, ry: PLATE_RADIUS },
};

const CORNERS_PATH = "M16 90 V66 H40 M260 66 H284 V90 M284 310 V334 H260 M40 334 H16 V310";

/** The frame that the dish must stay in, and the outline that its plate should have. */
export function CaptureOverlay({ angle, isAligned }: CaptureOverlayProps): ReactElement {
  const outline = (
    <>
      <Path d={CORNERS_PATH} />
      <Ellipse cx={150} rx={PLATE_RADIUS} {...PLATE_OUTLINES[angle]} strokeDasharray="6 9" />
    </>
  );
  return (
    <Svg
      aria-hidden
      viewBox="0 0 300 400"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G stroke={colors.background} strokeOpacity={0.4} strokeWidth={4.5}>
          {outline}
        </G>
        <G stroke={isAligned ? colors.success : colors.text} strokeWidth={2}>
          {outline}
        </G>
      </G>
    </Svg>
  );
}
