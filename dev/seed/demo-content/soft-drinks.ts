import type { DemoCategory } from "./demo-category";

export const SOFT_DRINKS: DemoCategory = {
  names: {
    en: "Coffee and soft drinks",
    de: "Kaffee und Alkoholfreies",
    es: "Cafés y refrescos",
    fr: "Cafés et boissons sans alcool",
    ar: "القهوة والمشروبات الباردة",
    ja: "コーヒー・ソフトドリンク",
  },
  products: [
    {
      names: {
        en: "Espresso",
        de: "Espresso",
        es: "Café solo",
        fr: "Expresso",
        ar: "إسبريسو",
        ja: "エスプレッソ",
      },
      price: "2.60",
      allergens: [],
      vegan: true,
      glutenFree: true,
    },
    {
      names: {
        en: "Cappuccino",
        de: "Cappuccino",
        es: "Capuchino",
        fr: "Cappuccino",
        ar: "كابتشينو",
        ja: "カプチーノ",
      },
      price: null,
      allergens: ["milk"],
      variants: [
        {
          names: { en: "Small", de: "Klein", es: "Pequeño", fr: "Petit", ar: "صغير", ja: "小" },
          price: "3.80",
        },
        {
          names: { en: "Large", de: "Groß", es: "Grande", fr: "Grand", ar: "كبير", ja: "大" },
          price: "4.60",
        },
      ],
      glutenFree: true,
    },
    {
      names: {
        en: "House lemonade",
        de: "Hausgemachte Limonade",
        es: "Limonada de la casa",
        fr: "Citronnade maison",
        ar: "ليموناضة منزلية",
        ja: "自家製レモネード",
      },
      descriptions: {
        en: "Pressed lemons, rosemary and soda.",
        de: "Frisch gepresste Zitronen, Rosmarin und Soda.",
        es: "Limón exprimido, romero y soda.",
        fr: "Citrons pressés, romarin et eau pétillante.",
        ar: "ليمون معصور وإكليل الجبل وصودا.",
        ja: "搾りたてレモン、ローズマリー、ソーダ。",
      },
      price: "4.80",
      allergens: [],
      portion: "400 ml",
      calories: 120,
      vegan: true,
      glutenFree: true,
    },
  ],
};
