import type { Language } from "@cloche/domain";
import type { ColorScheme } from "@cloche/guest-menu";
import { useState } from "react";
import { useCurrentVenue } from "@/application/session";
import { useCurrentMinute } from "@/presentation/screens/schedules/useCurrentMinute";

/** The guest that the preview simulates. */
export interface PreviewSettings {
  language: Language;
  colorScheme: ColorScheme;
  now: Date;
  isCurrentTime: boolean;
  setLanguage: (language: Language) => void;
  setColorScheme: (colorScheme: ColorScheme) => void;
  /** `null` follows the clock. */
  setTime: (time: Date | null) => void;
}

export function usePreviewSettings(initialLanguage?: Language): PreviewSettings {
  const { defaultLang } = useCurrentVenue();
  const currentMinute = useCurrentMinute();
  const [language, setLanguage] = useState(initialLanguage ?? defaultLang);
  const [colorScheme, setColorScheme] = useState<ColorScheme>("light");
  const [time, setTime] = useState<Date | null>(null);
  return {
    language,
    colorScheme,
    now: time ?? currentMinute,
    isCurrentTime: time === null,
    setLanguage,
    setColorScheme,
    setTime,
  };
}
