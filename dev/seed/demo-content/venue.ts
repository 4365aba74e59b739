import type { CampaignPatch, DesignPatch, Language, MenuPatch, VenuePatch } from "@cloche/domain";
import { BAR } from "./bar";
import type { DemoCategory } from "./demo-category";
import { DESSERTS } from "./desserts";
import { KIDS } from "./kids";
import { MAINS } from "./mains";
import { SIGNATURES } from "./signatures";
import { SOFT_DRINKS } from "./soft-drinks";
import { STARTERS } from "./starters";

export interface DemoMenu extends MenuPatch {
  categories: DemoCategory[];
}

export const DEMO_LANGUAGES: Language[] = ["en", "de", "es", "fr", "ar", "ja"];

export const DEMO_VENUE: VenuePatch = {
  name: "Juniper Kitchen",
  address: "Wacholdergasse 12, 10999 Berlin",
  // Germany reserves this number range for fiction.
  phone: "+49 30 23125 120",
  openingHours: [
    { days: [1, 2, 3, 4], from: "11:30", to: "23:00" },
    { days: [5, 6], from: "11:30", to: "01:00" },
    { days: [0], from: "10:00", to: "22:00" },
  ],
  acceptsReservations: true,
};

export const DEMO_DESIGN: DesignPatch = {
  style: "garden",
  font: "fraunces",
  palette: ["#1f5c4a", "#faf6ec", "#1d2a24"],
  layout: "list",
};

export const MAIN_MENU: DemoMenu = {
  name: "All day",
  nameTranslations: {
    de: "Speisekarte",
    es: "Carta",
    fr: "La carte",
    ar: "طوال اليوم",
    ja: "グランドメニュー",
  },
  ageGate: true,
  categories: [SIGNATURES, STARTERS, MAINS, DESSERTS, SOFT_DRINKS, BAR],
};

export const KIDS_MENU: DemoMenu = {
  name: "Kids",
  nameTranslations: {
    de: "Kinderkarte",
    es: "Infantil",
    fr: "Enfants",
    ar: "الأطفال",
    ja: "キッズ",
  },
  categories: [KIDS],
};

export const DEMO_CAMPAIGN: CampaignPatch = {
  title: "Soup season: 20% off",
  titleTranslations: {
    de: "Suppenzeit: 20 % Rabatt",
    es: "Temporada de cremas: 20 % de descuento",
    fr: "Saison des soupes : −20 %",
    ar: "موسم الشوربة: خصم 20%",
    ja: "スープの季節：20%オフ",
  },
};

export const DEMO_TABLE_LABELS = ["1", "2", "3", "4", "5", "6", "Terrace 1", "Terrace 2", "Bar"];
