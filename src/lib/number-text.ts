import { normalizeText } from "./text";

// Each parser returns null for no value and NaN for unreadable text.

/** NFKC converts the full-width digits of a Japanese or Chinese keyboard. */
export function normalizeNumberText(text: string): string {
  return /^[\d.]*$/.test(text) ? text : normalizeText(text).normalize("NFKC");
}

export function parseYear(text: string): number | null {
  const yearText = normalizeNumberText(text);
  if (/^(n[./]? ?v\.?)?$/i.test(yearText)) return null;
  return /^\d{4}$/.test(yearText) ? Number(yearText) : NaN;
}

export function parseWholeNumber(text: string): number | null {
  return /[.,]/.test(normalizeNumberText(text)) ? NaN : parseDecimal(text);
}

/** Accepts a decimal point or a decimal comma. */
export function parseDecimal(text: string): number | null {
  const numberText = normalizeNumberText(text);
  if (numberText === "") return null;
  return /^[\d.,]+$/.test(numberText)
    ? Number(numberText.replace(",", "."))
    : NaN;
}

export function parseAbv(text: string): number | null {
  return parseDecimal(
    normalizeNumberText(text).replace(/(\d) ?%( ?(abv|vol\.?))?$/i, "$1"),
  );
}
