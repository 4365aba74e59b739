import chroma from "chroma-js";
import { ACCENT_NAMES, TONES, createTheme } from "./theme";

const TEXT_COLORS = ["text", "textMuted", "primary", "success", "warning", "danger"];

const COLOR_PAIRS = [
  ...TEXT_COLORS.map((foreground) => ({ foreground, background: "background" })),
  ...TEXT_COLORS.map((foreground) => ({ foreground, background: "card" })),
  ...TEXT_COLORS.map((foreground) => ({ foreground, background: "primarySoft" })),
  ...Object.values(TONES),
  ...Object.values(TONES).map(({ background }) => ({ foreground: "text", background })),
  { foreground: "onFill", background: "primaryFill" },
  { foreground: "onOfflineFill", background: "offlineFill" },
];

describe.each(["light", "dark"])("the %s theme", (colorScheme) => {
  it.each(ACCENT_NAMES)("keeps all text at a contrast of 4.5:1 with the %s accent", (accent) => {
    const { colors } = createTheme(colorScheme, accent);

    const failingPairs = COLOR_PAIRS.filter(
      ({ foreground, background }) => chroma.contrast(colors[foreground], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});
