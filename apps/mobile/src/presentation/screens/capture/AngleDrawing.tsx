import type { CaptureAngle } from "@cloche/domain";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useColors } from "@/presentation/hooks";

interface AngleDrawingProps {
  angle: CaptureAngle;
  size: number;
}

/** The phone orbits the dish, which moves aside to keep both in the 100-unit square. */
const LAYOUTS: Record<CaptureAngle, { dishX: number; orbitDeg: number }> = {
  front: { dishX: 68, orbitDeg: 15 },
  oblique: { dishX: 64, orbitDeg: 45 },
  top: { dishX: 50, orbitDeg: 90 },
};

/** A side view of where to hold the phone. */
export function AngleDrawing({ angle, size }: AngleDrawingProps): ReactElement {
  const colors = useColors();
  const { dishX, orbitDeg } = LAYOUTS[angle];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G transform={`translate(${dishX} 74)`}>
        <G transform={`rotate(${orbitDeg})`} fill={colors.primary}>
          <Path
            d={angle === "front" ? "M-51 0 L0 -20 L0 11 Z" : "M-51 0 L-4 -22 L-4 20 Z"}
            opacity={0.16}
          />
          <Rect x={-58} y={-16} width={6} height={32} rx={2.5} />
          <Circle cx={-52} cy={0} r={2.4} />
        </G>
        <G fill={colors.background} stroke={colors.text} strokeWidth={2} strokeLinejoin="round">
          <Path d="M-14 3 C-14 -6 -8 -10 -3 -9 C1 -14 14 -9 14 3 Z" />
          <Path d="M-25 3 H25 C21 8 16 10 11 11 H-11 C-16 10 -21 8 -25 3 Z" />
        </G>
      </G>
      <Path d="M6 87 H94" stroke={colors.textMuted} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
