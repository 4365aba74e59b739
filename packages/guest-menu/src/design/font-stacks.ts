import type { Language } from "@cloche/domain";
import type { FontClass } from "./fonts";

type FontStacks = Record<FontClass, string>;

/** iOS, Windows, Android and Linux faces for Latin, Greek and Cyrillic. */
const BASE_STACKS: FontStacks = {
  serif: '"Iowan Old Style",Georgia,"Noto Serif"',
  "sans-serif": '-apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,"Noto Sans"',
};

const ARABIC_STACKS: FontStacks = {
  serif: '"Noto Naskh Arabic","Geeza Pro"',
  "sans-serif": '"Noto Sans Arabic","Geeza Pro"',
};

const SCRIPT_STACKS: Partial<Record<Language, FontStacks>> = {
  ar: ARABIC_STACKS,
  fa: ARABIC_STACKS,
  he: {
    serif: '"Noto Serif Hebrew","Times New Roman"',
    "sans-serif": '"Noto Sans Hebrew","Arial Hebrew"',
  },
  hi: {
    serif: '"Noto Serif Devanagari","Kohinoor Devanagari"',
    "sans-serif": '"Noto Sans Devanagari","Kohinoor Devanagari"',
  },
  th: { serif: '"Noto Serif Thai",Thonburi', "sans-serif": '"Noto Sans Thai",Thonburi' },
  "zh-Hans": {
    serif: '"Songti SC","Noto Serif CJK SC"',
    "sans-serif": '"PingFang SC","Noto Sans CJK SC"',
  },
  "zh-Hant": {
    serif: '"Songti TC","Noto Serif CJK TC"',
    "sans-serif": '"PingFang TC","Noto Sans CJK TC"',
  },
  ja: {
    serif: '"Hiragino Mincho ProN","Noto Serif CJK JP"',
    "sans-serif": '"Hiragino Sans","Noto Sans CJK JP"',
  },
  ko: {
    serif: '"Noto Serif CJK KR","Apple SD Gothic Neo"',
    "sans-serif": '"Apple SD Gothic Neo","Noto Sans CJK KR"',
  },
};

/** Iowan Old Style and Georgia lack Vietnamese stacked accents. */
const VIETNAMESE_SERIF_STACK = 'ui-serif,"Noto Serif","Times New Roman",serif';

/** Returns a CSS `font-family` value of system fonts that cover the script of `language`. */
export function getSystemFontStack(fontClass: FontClass, language: Language): string {
  if (language === "vi" && fontClass === "serif") return VIETNAMESE_SERIF_STACK;
  return [BASE_STACKS[fontClass], SCRIPT_STACKS[language]?.[fontClass], fontClass]
    .filter(Boolean)
    .join(",");
}
