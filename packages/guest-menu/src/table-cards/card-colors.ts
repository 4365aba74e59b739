import type { DesignSettings } from "@cloche/domain";
import { getPalette } from "../design/styles";
import { createTheme } from "../design/theme";

export interface CardColors {
  /** The menu's own background. */
  header: string;
  headerText: string;
  /** Readable on `paper`. */
  accent: string;
  /** `paper` and `ink` ignore the palette, so that a code is always dark on light. */
  paper: string;
  ink: string;
}

const PAPER = "#ffffff";
const INK = "#000000";

export function getCardColors(design: DesignSettings): CardColors {
  const palette = getPalette(design);
  const { background, text } = createTheme(palette, "light");
  const { accent } = createTheme([palette[0], PAPER, INK], "light");
  return { header: background, headerText: text, accent, paper: PAPER, ink: INK };
}
