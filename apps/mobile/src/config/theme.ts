import { DefaultTheme, type Theme } from "@react-navigation/native";
import type { TextStyle } from "react-native";

export const ACCENT_NAMES = ["plum", "ocean", "amber", "basil", "violet", "teal"] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export type ColorScheme = "light" | "dark";
export type ThemeMode = ColorScheme | "system";

interface AccentColors {
  /** Accent text and icons on `background`, `card` or `primarySoft`. */
  primary: string;
  /** Accent surface under `onFill` text. No colour reaches 4.5:1 on both #111111 and white. */
  primaryFill: string;
  primarySoft: string;
}

const ACCENT_COLORS: Record<AccentName, Record<ColorScheme, AccentColors>> = {
  plum: {
    light: { primary: "#861270", primaryFill: "#861270", primarySoft: "#F8E9F5" },
    dark: { primary: "#EE8FDC", primaryFill: "#A82290", primarySoft: "#2E0F29" },
  },
  ocean: {
    light: { primary: "#0B5CAD", primaryFill: "#0B5CAD", primarySoft: "#E5F0FB" },
    dark: { primary: "#7DB9F7", primaryFill: "#1668BE", primarySoft: "#0C2036" },
  },
  amber: {
    light: { primary: "#8F4E00", primaryFill: "#9C5500", primarySoft: "#FBEFDD" },
    dark: { primary: "#F2B05E", primaryFill: "#A35A00", primarySoft: "#2E1D07" },
  },
  basil: {
    light: { primary: "#2F6A1B", primaryFill: "#2F6A1B", primarySoft: "#EAF4E3" },
    dark: { primary: "#93D07A", primaryFill: "#37761F", primarySoft: "#14250D" },
  },
  violet: {
    light: { primary: "#6236C2", primaryFill: "#6236C2", primarySoft: "#EFEAFC" },
    dark: { primary: "#B9A1F7", primaryFill: "#7147D6", primarySoft: "#1F1639" },
  },
  teal: {
    light: { primary: "#00676B", primaryFill: "#00676B", primarySoft: "#E0F3F3" },
    dark: { primary: "#5CCFD1", primaryFill: "#00747A", primarySoft: "#072627" },
  },
};

const LIGHT_COLORS = {
  background: "#FFFFFF",
  card: "#EEEEEE",
  border: "#DDDDDD",
  text: "#141214",
  textMuted: "#625E63",
  onFill: "#FFFFFF",
  success: "#17693A",
  successSoft: "#E2F4E8",
  warning: "#8A4B00",
  warningSoft: "#FFF0D9",
  danger: "#B3261E",
  dangerSoft: "#FCEAE8",
  offlineFill: "#FFB347",
  onOfflineFill: "#2B1700",
  backdrop: "#00000073",
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  background: "#000000",
  card: "#111111",
  border: "#2C2A2D",
  text: "#F6F4F6",
  textMuted: "#A39FA5",
  success: "#6FD397",
  successSoft: "#0B2616",
  warning: "#FFBE66",
  warningSoft: "#2E1D05",
  danger: "#FF948A",
  dangerSoft: "#35110E",
  backdrop: "#262426CC",
};

export type ThemeColors = typeof LIGHT_COLORS & AccentColors & Theme["colors"];
export type ColorName = keyof ThemeColors;

export interface AppTheme extends Theme {
  colors: ThemeColors;
}

export function createTheme(colorScheme: ColorScheme, accent: AccentName): AppTheme {
  const baseColors = colorScheme === "dark" ? DARK_COLORS : LIGHT_COLORS;
  const accentColors = ACCENT_COLORS[accent][colorScheme];
  return {
    dark: colorScheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: { ...baseColors, ...accentColors, notification: accentColors.primaryFill },
  };
}

/** Foreground and background pairs for badges and notices. */
export const TONES = {
  neutral: { foreground: "textMuted", background: "card" },
  accent: { foreground: "primary", background: "primarySoft" },
  success: { foreground: "success", background: "successSoft" },
  warning: { foreground: "warning", background: "warningSoft" },
  danger: { foreground: "danger", background: "dangerSoft" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: "700", letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: "700", letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  small: { fontSize: 11, lineHeight: 15, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 28 } as const;
export const RADIUS = { control: 4, sheet: 20, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
