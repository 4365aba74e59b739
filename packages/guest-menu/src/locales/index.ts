import type { Language } from "@cloche/domain";
import { ar } from "./ar";
import { bg } from "./bg";
import { cs } from "./cs";
import { da } from "./da";
import { de } from "./de";
import { el } from "./el";
import { en, type GuestMessages } from "./en";
import { es } from "./es";
import { fa } from "./fa";
import { fi } from "./fi";
import { fr } from "./fr";
import { he } from "./he";
import { hi } from "./hi";
import { hr } from "./hr";
import { hu } from "./hu";
import { id } from "./id";
import { it } from "./it";
import { ja } from "./ja";
import { ko } from "./ko";
import { nb } from "./nb";
import { nl } from "./nl";
import { pl } from "./pl";
import { pt } from "./pt";
import { ro } from "./ro";
import { ru } from "./ru";
import { sk } from "./sk";
import { sv } from "./sv";
import { th } from "./th";
import { tr } from "./tr";
import { uk } from "./uk";
import { vi } from "./vi";
import { zhHans } from "./zh-hans";
import { zhHant } from "./zh-hant";

/** The interface text of every language. All but English are machine-written translations. */
export const GUEST_MESSAGES: Record<Language, GuestMessages> = {
  en,
  es,
  fr,
  de,
  it,
  pt,
  nl,
  pl,
  cs,
  sk,
  hu,
  ro,
  bg,
  el,
  hr,
  sv,
  da,
  nb,
  fi,
  tr,
  ru,
  uk,
  ar,
  he,
  fa,
  hi,
  th,
  vi,
  id,
  "zh-Hans": zhHans,
  "zh-Hant": zhHant,
  ja,
  ko,
};
