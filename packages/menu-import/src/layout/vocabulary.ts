// Words that menus share across sites. Structure decides first; these settle what it leaves open.

export function joinAlternatives(words: string): string {
  return words.trim().split(/\s+/).join("|").replaceAll("_", " ");
}

const UNITS = joinAlternatives(`
  fl oz ounces? lbs? kg gr? grs grams? ml cl dl lt? ltr lit lit(?:er|re|ro)s? vol cc cm inch(?:es)?
  count ct pcs? pieces? pièces? pz pzas? uds? st stk stück stuks? ks szt db adet шт гр? мл л 個 本 人前
`);

const SIZES = joinAlternatives(`
  small sm sml medium med md large lg lrg regular reg mini big jumbo extra_large x-?large xx?l
  [smlpg] half full whole quarter single double triple dozen doz cup bowl glass gl gls bottle btl
  carafe pitcher pint pt quart qt draft can shot slice tray personal individual family party
  portion serves persons? people lunch dinner hot iced? cold tall grande venti
  kleine?r? mittel gro(?:ß|ss)e?r? normal glas flasche fl tasse kännchen person(?:en|nes|as)? pers
  petite? moyenne moyen grand verre bouteille pichet demi pinte coupe
  piccol[ao] medi[ao] calice bottiglia pequeñ[ao] pequen[ao] median[ao] médi[ao] chic[ao] tapa
  ración copa botella taça garrafa meia inteira groot fles liten stor flaska mal[áéý] velk[áéý]
  mał[ay] duż[ay] kicsi nagy küçük orta büyük porsiyon kişilik x size box
`);

const PRICE_QUALIFIERS = joinAlternatives(`
  each ea per pp pro je from only now prices? preise? prix precios? preços? prezz[io] prijs pris
  cen[ay] ár(?:ak)? giá harga
  fiyat цена ab desde dès vanaf od for or à_partir_de a_partir_de starting_at la le 税込 税抜 税別
`);

/**
 * Matches, with `lastIndex` set, a unit that makes the number before it a quantity. In `150/50 g`
 * and `330 / 500 ml`, two quantities share one unit.
 */
export const UNIT_SUFFIX = new RegExp(
  ` ?(?:[%"”″°]|(?:${UNITS}|k?cal|min|[ap]\\.?m|uhr|h|km|abv|(?:/\\d+)+ ?(?:gr?|гр?)|(?<=\\d\\d[05] ?)(?:/ ?\\d{3,4} ?)+(?:ml|мл))(?!\\p{L}))`,
  "iuy",
);

const SIZE_WORD = new RegExp(`^(?:${UNITS}|${SIZES}|${PRICE_QUALIFIERS})$`, "iu");
const PRICE_QUALIFIER = new RegExp(`^(?:${PRICE_QUALIFIERS})$`, "iu");
const MAX_SIZE_LENGTH = 30;

/** Whether `text` only states a size or qualifies a price: `Large (16")`, `0,5 l`, `each`. */
export function isSizeText(text: string): boolean {
  if (text === "") return true;
  if (text.length > MAX_SIZE_LENGTH) return false;
  return (
    SIZE_WORD.test(text) || (text.match(/\p{L}+/gu) ?? []).every((word) => SIZE_WORD.test(word))
  );
}

export function isPriceQualifier(text: string): boolean {
  return PRICE_QUALIFIER.test(text);
}

export const ENERGY_VALUE = /^[≈~( ]*\d[\d .,/–-]*(?:k?cals?|kj|ккал)[.)]*$/i;

export const MONTH = new RegExp(
  `^(?:${joinAlternatives(`
    jan(?:uary?)? feb(?:ruary?)? mar(?:ch)? apr(?:il)? ma[iy] jun[ei]? jul[iy]? aug(?:ust)?
    sept?(?:ember)? o[ck]t(?:ober)? nov(?:ember)? de[cz](?:ember)?
  `)})\\.?$`,
  "i",
);

const WEEKDAY = joinAlternatives(`
  (?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun|week)(?:days?)? daily open(?:ing_hours)?
  mo di mi do fr sa so [a-zåäöø]{2,7}[dt]ags? mittwochs? täglich (?:lun|mar|mercre|jeu|vendre|same)di dimanche
  lunes martes miércoles jueves viernes s[aá]ba[dt]o domingo [a-zåäöø]{2,7}dì domenica [a-zåäöø]{2,7}-feira
`);

/** Text that names days and nothing else before a time: `Mon – Fri: from 11.30`. */
export const WEEKDAYS = new RegExp(
  `^(?:${WEEKDAY})(?:[ .,:&/–-]+(?:${WEEKDAY}|to|from|until|till?|bis|von|ab|tot|t/m|a[ul]?|de))*[ .:–-]*(?:$|\\d)`,
  "i",
);

export const COLUMN_TITLE = new RegExp(
  `^(?:${joinAlternatives(`
    items? name dish product description n[or]\\.? gericht produkt beschreibung zutaten
    nom produit nombre producto descripción nome prodotto produto
  `)})$`,
  "i",
);

/** The title of a column whose plain numbers are not prices. */
export const QUANTITY_TITLE = new RegExp(
  `^(?:${joinAlternatives(`
    weight calories kcal qty gewicht poids peso waga gramáž gramaj выход вес вага
  `)})(?:$|,| \\()`,
  "i",
);

export const MARKET_PRICE = new RegExp(
  `(?:^|[ .…($])(${joinAlternatives(`
    market_price market_value mkt\\.?(?:_price)? m[./]?p a\\.?q p\\.?o\\.?a s/m seasonal_price
    (?:nach_)?tagespreis prix_du_marché selon_arrivage seg[uú]n_mercado dagprijs 時価 时价
    price_on_request preis_auf_anfrage
  `)}|^market|^sur demande)[.)]*$`,
  "i",
);

/** Text before an amount that makes it a surcharge or a fee. */
export const SURCHARGE_PREFIX = new RegExp(
  `[+＋] ?$|\\b(?:save|was|statt|antes|au lieu de):? $|プラス|(?:\\([^)]*|\\. )extra (?!large)[^.)]*$|(?:^|[ (*])(?:${joinAlternatives(`
    add(?!_to_(?:cart|bag|basket|order)) substitute additional surcharge upgrade suppl[eé]ment suppl suplemento aufpreis zzgl
    minimum min\\._order orders?_(?:over|above) delivery_(?:fee|charge) shipping corkage
    gift_(?:card|certificate|voucher)s? (?:sub)?total mindestbestellwert liefer\\S+ livraison
    envío frete bezorgkosten doprava rozvoz dostawa доставка
  `)})(?: [^.;]{0,50}|:? ?)$`,
  "i",
);

/** The name of a row that prices an addition to another product, or a fee. */
export const SURCHARGE_NAME =
  /^(?:add |substitute |make it an? |upgrade |meerprijs |aufpreis |suppl[eé]ment |(?:coperto|couvert|(?:sub ?)?total)\W*$)/i;

/** Text after an amount that makes it a surcharge, a discount or a recurring charge. */
export const SURCHARGE_SUFFIX = new RegExp(
  `^ ?(?:(?:extra|more|off|surcharge|upcharge|aufpreis|zuschlag|stars)(?:$|[.,!)])|out of 5|(?:delivery|service) (?:charge|fee)|(?:/|per|a|pro|par|al|por) ?(?:${joinAlternatives(`
    mo month yr year night user seat hour monat jahr nacht mois nuit mes mês año noche
  `)})\\b)`,
  "i",
);

/** Text that makes a category's price that of each of its dishes. */
export const PRICE_FOR_EACH =
  /\b(?:each|ea|alle?|any|je|chaque|tou(?:te)?s|cada|tod[ao]s|tutt[ei])\b/i;

/** Text that makes a category's price that of a whole meal. */
export const SET_MENU_TITLE = new RegExp(
  joinAlternatives(`
    (?:\\d|two|three|four|five|six|seven)[_-]course set_(?:menu|meal|lunch|dinner) prix_fixe tasting
    banquet buffet per_(?:person|head|guest) ^p\\.?p\\b for_(?:two|2|four|4)\\b formule d[eé]gusta
    ^men[uüúù]_ gänge gangen (?:pro|par|por|per|a)_perso
  `),
  "i",
);

/** The start of a phrase that continues a name, and so begins a description. */
export const CONTINUATION =
  /^(?:[(（+&*※]|(?:with|w\/|served|choice|choose|includes?|topped|all|mit|dazu|alle|avec|servi|con|com|met|med) )/i;

export const CONTROL_TEXT = new RegExp(
  `^\\(?(?:${joinAlternatives(`
    add(?:_to_\\w+)? order(?:_now|_online)? buy(?:_now)? (?:read|view|see|learn|show)_(?:more|details|all)
    details quick_view select(?:_options)? back_to_top sold_out out_of_stock sale! new popular
    bestellen in_den_warenkorb commander ajouter(?:_au_panier)? pedir añadir adicionar comprar
    в_корзину заказать đặt_(?:món|hàng|mua) mua_ngay v|vg|ve|gf|df
    close fermer schließen cerrar rated out_of_5 \\d+_(?:items?|dishes|products|gerichte|plats|platos)
  `)})[ ):·–-]*$`,
  "i",
);

export const MENU_WORD = new RegExp(
  joinAlternatives(`
    men[uüúùy] \\bmeniu?\\b \\bcart[ae]\\b karte kaart card[aá]pio l[ií]stek [eé]tlap jad[lł]ospis jelovnik
    ruokalista matsedel spisekort मेन्?य?ू th[uự]c.[dđ][oơ]n \\bfood\\b \\bdrinks\\b wine.list happy.hour \\blunch\\b \\bdinner\\b \\bbrunch\\b
    \\bbreakfast\\b \\bdesserts\\b \\bcocktails\\b speisen getr[aä]e?nke boissons bebidas меню μενού
    תפריט منيو قائمة メニュー 品書 菜单 菜單 메뉴 เมนู
  `),
  "i",
);

const COMPOUND_ENDINGS = joinAlternatives(
  "speisen gerichte getränke gerechten dranken r[äe]tter ételek",
);

export const CATEGORY_WORD = new RegExp(
  `(?:${COMPOUND_ENDINGS}|(?:^| )(?:${joinAlternatives(`
    appeti[sz]ers starters soups salads sandwiches burgers pizzas pastas entr[eé]es mains courses?
    sides desserts? beverages drinks specials specialties dishes plates wraps beers wines cocktails
    seafood breakfast antipasti primi secondi contorni dolci pizze insalate bevande
    salate suppen beilagen plats salades boissons vins entrantes entradas
    ensaladas postres bebidas carnes pescados sobremesas předkrmy polévky
    sopas raciones tapas cervezas vinos saladas lanches zupy dania napoje desery levesek
    salate pića çorbalar tatlılar içecekler makanan minuman салаты супы закуски блюда
    напитки десерты
  `)}))(?:$|[ :])`,
  "i",
);

const MAX_CATEGORY_NAME_LENGTH = 25;

export function isCategoryName(text: string): boolean {
  return (
    text.length <= MAX_CATEGORY_NAME_LENGTH &&
    (CATEGORY_WORD.test(text) || /^(?:lunch|dinner)/i.test(text)) &&
    !/\d/.test(text) &&
    !SET_MENU_TITLE.test(text)
  );
}

/** The whole title of a page that a venue's site has besides its menu. */
export const OTHER_PAGE_TITLE = new RegExp(
  `^(?:${joinAlternatives(`
    (?:our_)?blog news recipes? faqs? about(?:_us)? [ck]onta[ck]t[oi]?(?:_us)? (?:shopping_)?cart checkout wishlist gallery
    reservations? gift_cards? careers jobs privacy_policy terms allergen[es] impressum über_uns à_propos actualités
    (?:shop|product|blog)_details? questions_fréquentes noticias nosotros
  `)})$`,
  "i",
);
