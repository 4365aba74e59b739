/** ISO 4217 codes for each way of writing a currency, most widespread first. Keys are lowercase. */
const CURRENCIES_BY_SYMBOL = new Map<string, readonly string[]>(
  [
    ["$ dollar dollars", "USD CAD AUD NZD MXN ARS CLP COP SGD HKD TWD UYU DOP"],
    ["€ euro euros", "EUR"],
    ["£", "GBP EGP"],
    ["¥ ￥", "JPY CNY"],
    ["円 yen", "JPY"],
    ["元 rmb", "CNY TWD"],
    ["₩ ￦ 원 won", "KRW"],
    ["₹", "INR"],
    ["rs ₨ /-", "INR PKR LKR NPR"],
    ["rp", "IDR"],
    ["rm", "MYR"],
    ["₺ tl", "TRY"],
    ["₽ руб р", "RUB BYN"],
    ["₴ грн", "UAH"],
    ["₸ тг", "KZT"],
    ["₾", "GEL"],
    ["лв", "BGN"],
    ["дин din рсд", "RSD"],
    ["ден", "MKD"],
    ["֏ դր", "AMD"],
    ["₼", "AZN"],
    ["сум so'm", "UZS"],
    ["₮", "MNT"],
    ["₭", "LAK"],
    ["៛", "KHR"],
    ["₲", "PYG"],
    ["zł zl", "PLN"],
    ["kč kc", "CZK"],
    ["ft", "HUF"],
    ["lei", "RON MDL"],
    ["kr :-", "SEK NOK DKK ISK"],
    ["fr sfr", "CHF"],
    ["r$", "BRL"],
    ["s/", "PEN"],
    ["us$", "USD"],
    ["c$ ca$", "CAD"],
    ["a$ au$", "AUD"],
    ["nz$", "NZD"],
    ["s$", "SGD"],
    ["hk$", "HKD"],
    ["nt$ nt", "TWD"],
    ["mx$", "MXN"],
    ["₱", "PHP"],
    ["฿ บาท baht", "THB"],
    ["₫ đ vnđ", "VND"],
    ['₪ ש"ח nis', "ILS"],
    ["₦", "NGN"],
    ["₵ gh₵", "GHS"],
    ["₡", "CRC"],
    ["৳ tk", "BDT"],
    ["ksh kshs", "KES"],
    ["ush", "UGX"],
    ["tsh", "TZS"],
    ["frw", "RWF"],
    ["birr ብር", "ETB"],
    ["r", "ZAR"],
    ["fcfa cfa", "XOF XAF"],
    ["dh dhs درهم", "MAD AED"],
    ["د.إ", "AED"],
    ["ر.س ريال ﷼ sr", "SAR QAR"],
    ["د.ك kd", "KWD"],
    ["د.ع", "IQD"],
    ["ل.ل", "LBP"],
    ["ر.ق", "QAR"],
    ["ج.م جنيه l.e", "EGP"],
    ["dt", "TND"],
    ["jd", "JOD"],
    ["bd", "BHD"],
    ["omr", "OMR"],
    ["dzd", "DZD"],
  ].flatMap(([symbols = "", codeList = ""]) => {
    const codes = codeList.split(" ");
    return [
      ...symbols.split(" ").map((symbol) => [symbol, codes] as const),
      ...codes.map((code) => [code.toLowerCase(), [code]] as const),
    ];
  }),
);

/** Regular expression source for any currency symbol, word or code. Use it with the `i` flag. */
export const CURRENCY_SYMBOL_PATTERN = [...CURRENCIES_BY_SYMBOL.keys()]
  .sort((left, right) => right.length - left.length)
  .map((symbol) => symbol.replace(/[$.]/g, "\\$&"))
  .join("|");

/** Returns the ISO 4217 codes that `symbol` can mean, most widespread first. */
export function getCurrenciesForSymbol(symbol: string): readonly string[] {
  return CURRENCIES_BY_SYMBOL.get(symbol.toLowerCase()) ?? [];
}
