// prettier-ignore
export const LANGUAGES = [
  "en", "es", "fr", "de", "it", "pt", "nl", "pl", "cs", "sk", "hu", "ro", "bg", "el", "hr", "sv",
  "da", "nb", "fi", "tr", "ru", "uk", "ar", "he", "fa", "hi", "th", "vi", "id", "zh-Hans",
  "zh-Hant", "ja", "ko",
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Listed here because Hermes has no `Intl.DisplayNames`. */
export const LANGUAGE_NAMES: Record<Language, { english: string; native: string }> = {
  en: { english: "English", native: "English" },
  es: { english: "Spanish", native: "Español" },
  fr: { english: "French", native: "Français" },
  de: { english: "German", native: "Deutsch" },
  it: { english: "Italian", native: "Italiano" },
  pt: { english: "Portuguese", native: "Português" },
  nl: { english: "Dutch", native: "Nederlands" },
  pl: { english: "Polish", native: "Polski" },
  cs: { english: "Czech", native: "Čeština" },
  sk: { english: "Slovak", native: "Slovenčina" },
  hu: { english: "Hungarian", native: "Magyar" },
  ro: { english: "Romanian", native: "Română" },
  bg: { english: "Bulgarian", native: "Български" },
  el: { english: "Greek", native: "Ελληνικά" },
  hr: { english: "Croatian", native: "Hrvatski" },
  sv: { english: "Swedish", native: "Svenska" },
  da: { english: "Danish", native: "Dansk" },
  nb: { english: "Norwegian", native: "Norsk" },
  fi: { english: "Finnish", native: "Suomi" },
  tr: { english: "Turkish", native: "Türkçe" },
  ru: { english: "Russian", native: "Русский" },
  uk: { english: "Ukrainian", native: "Українська" },
  ar: { english: "Arabic", native: "العربية" },
  he: { english: "Hebrew", native: "עברית" },
  fa: { english: "Persian", native: "فارسی" },
  hi: { english: "Hindi", native: "हिन्दी" },
  th: { english: "Thai", native: "ไทย" },
  vi: { english: "Vietnamese", native: "Tiếng Việt" },
  id: { english: "Indonesian", native: "Bahasa Indonesia" },
  "zh-Hans": { english: "Chinese (Simplified)", native: "简体中文" },
  "zh-Hant": { english: "Chinese (Traditional)", native: "繁體中文" },
  ja: { english: "Japanese", native: "日本語" },
  ko: { english: "Korean", native: "한국어" },
};

export function isRightToLeft(language: Language): boolean {
  return language === "ar" || language === "he" || language === "fa";
}

/** Maps a BCP 47 tag such as `de-AT`, `zh-TW` or `no` to a supported language. */
export function matchLanguage(tag: string): Language | undefined {
  const [primarySubtag, ...subtags] = tag.trim().toLowerCase().split(/[-_]/);
  if (primarySubtag === "zh") {
    return ["hant", "tw", "hk", "mo"].includes(subtags[0] ?? "") ? "zh-Hant" : "zh-Hans";
  }
  if (primarySubtag === "no" || primarySubtag === "nn") return "nb";
  return LANGUAGES.find((language) => language === primarySubtag);
}
