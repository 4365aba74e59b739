import type { DemoCategory } from "./demo-category";

export const BAR: DemoCategory = {
  names: {
    en: "Wine and cocktails",
    de: "Wein und Cocktails",
    es: "Vinos y cócteles",
    fr: "Vins et cocktails",
    ar: "النبيذ والكوكتيلات",
    ja: "ワイン・カクテル",
  },
  products: [
    {
      names: {
        en: "Mosel Riesling",
        de: "Mosel-Riesling",
        es: "Riesling del Mosela",
        fr: "Riesling de Moselle",
        ar: "ريسلينغ موزيل",
        ja: "モーゼル・リースリング",
      },
      descriptions: {
        en: "Dry, with green apple and lime.",
        de: "Trocken, mit grünem Apfel und Limette.",
        es: "Seco, con notas de manzana verde y lima.",
        fr: "Sec, notes de pomme verte et de citron vert.",
        ar: "جاف، بنكهة التفاح الأخضر والليمون.",
        ja: "青りんごとライムが香る辛口。",
      },
      price: null,
      allergens: ["sulphites"],
      variants: [
        {
          names: { en: "Glass", de: "Glas", es: "Copa", fr: "Verre", ar: "كأس", ja: "グラス" },
          price: "7.00",
        },
        {
          names: {
            en: "Bottle",
            de: "Flasche",
            es: "Botella",
            fr: "Bouteille",
            ar: "زجاجة",
            ja: "ボトル",
          },
          price: "29.00",
        },
      ],
      containsAlcohol: true,
    },
    {
      names: {
        en: "Rioja Reserva",
        de: "Rioja Reserva",
        es: "Rioja Reserva",
        fr: "Rioja Reserva",
        ar: "ريوخا ريسيرفا",
        ja: "リオハ・レセルバ",
      },
      descriptions: {
        en: "Tempranillo with dark cherry, vanilla and soft oak.",
        de: "Tempranillo mit dunkler Kirsche, Vanille und feiner Eiche.",
        es: "Tempranillo con cereza negra, vainilla y roble suave.",
        fr: "Tempranillo, cerise noire, vanille et boisé délicat.",
        ar: "تمبرانيو بنكهة الكرز الداكن والفانيليا والبلوط.",
        ja: "ダークチェリー、バニラ、穏やかな樽香のテンプラニーリョ。",
      },
      price: null,
      allergens: ["sulphites"],
      variants: [
        {
          names: { en: "Glass", de: "Glas", es: "Copa", fr: "Verre", ar: "كأس", ja: "グラス" },
          price: "8.50",
        },
        {
          names: {
            en: "Bottle",
            de: "Flasche",
            es: "Botella",
            fr: "Bouteille",
            ar: "زجاجة",
            ja: "ボトル",
          },
          price: "36.00",
        },
      ],
      containsAlcohol: true,
    },
    {
      names: {
        en: "Negroni",
        de: "Negroni",
        es: "Negroni",
        fr: "Negroni",
        ar: "نيغروني",
        ja: "ネグローニ",
      },
      descriptions: {
        en: "Gin, red vermouth, bitters and orange peel.",
        de: "Gin, roter Wermut, Bitter und Orangenzeste.",
        es: "Ginebra, vermut rojo, bíter y piel de naranja.",
        fr: "Gin, vermouth rouge, bitter et zeste d’orange.",
        ar: "جن وفيرموث أحمر وبيتر وقشر البرتقال.",
        ja: "ジン、スイートベルモット、ビター、オレンジピール。",
      },
      price: "11.00",
      allergens: ["sulphites"],
      containsAlcohol: true,
    },
  ],
};
