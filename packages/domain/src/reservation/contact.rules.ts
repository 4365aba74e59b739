export interface Contact {
  kind: "email" | "phone";
  value: string;
}

const EMAIL_PATTERN = /^[\w.'+-]+@([\p{L}\d-]+\.)+\p{L}{2,}$/u;
const PHONE_PATTERN = /^\(?\+?[\d ()./\u2010-\u2015\u2212\u30fc-]+$/;
const PHONE_DIGIT_COUNT = { min: 6, max: 15 };

/** Arabic, Persian, Devanagari and Thai digits, each from 0 to 9. */
const NATIVE_DIGITS = "٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९๐๑๒๓๔๕๖๗๘๙";

/** Converts native digits and full-width forms to ASCII, and drops pasted direction marks. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(new RegExp(`[${NATIVE_DIGITS}]`, "g"), (digit) =>
      String(NATIVE_DIGITS.indexOf(digit) % 10),
    )
    .trim();
}

/** Returns `undefined` if `text` is neither one e-mail address nor one phone number. */
export function parseContact(text: string): Contact | undefined {
  const value = normalizeTypedText(text);
  if (EMAIL_PATTERN.test(value)) return { kind: "email", value: value.toLowerCase() };
  const digitCount = value.replace(/\D/g, "").length;
  const hasPhoneLength = digitCount >= PHONE_DIGIT_COUNT.min && digitCount <= PHONE_DIGIT_COUNT.max;
  return hasPhoneLength && PHONE_PATTERN.test(value) ? { kind: "phone", value } : undefined;
}

export function isEmailContact(contact: string): boolean {
  return parseContact(contact)?.kind === "email";
}

/** Drops separators and the national "(0)" of numbers written as "+44 (0)20 …". */
export function toDialableNumber(phone: string): string {
  return phone.replace(/(\+[\d\s]+)\(0\)/, "$1").replace(/[^\d+]/g, "");
}
