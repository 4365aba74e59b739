import chroma from "chroma-js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { getPalette, GUEST_PALETTES } from "./styles";
import { createTheme } from "./theme";

const color = fc.integer({ min: 0, max: 0xffffff }).map((value) => chroma(value).hex());

test("text has a contrast of 4.5 on its backgrounds for any palette", () => {
  const property = fc.property(
    fc.tuple(color, color, color),
    fc.constantFrom(["light", false], ["dark", false], ["dark", true]),
    (palette, [colorScheme, hasBackgroundImage]) => {
      const theme = createTheme(palette, colorScheme, hasBackgroundImage);
      const contrasts = [theme.text, theme.muted, theme.accent].flatMap((text) =>
        [theme.background, theme.surface, theme.tint].map((fill) => chroma.contrast(text, fill)),
      );
      contrasts.push(chroma.contrast(theme.onBrand, theme.brand));
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("colours that are already readable are not changed", () => {
  const { accent, background, text } = createTheme(GUEST_PALETTES.claret.colors, "light");
  expect([accent, background, text]).toEqual(GUEST_PALETTES.claret.colors);
});

test("a pale accent stays the fill colour and is darkened only as text", () => {
  const theme = createTheme(["#ffd21f", "#ffffff", "#111111"], "light");
  expect(theme.brand).toBe("#ffd21f");
  expect(theme.accent).not.toBe("#ffd21f");
});

test("a palette with only an accent takes its style's other colours", () => {
  expect(getPalette({ style: "street", palette: ["#00aa88"] })).toEqual([
    "#00aa88",
    "#ffffff",
    "#111111",
  ]);
});
