// Text of line feeds and visible Latin characters is already normalized; normalize() crosses JNI on Android.
const COMPLEX_CHARACTER_PATTERN = /[^\n -~\u00c0-\u024f\u2010-\u2027]/;
const INVISIBLE_TEXT_PATTERN =
  /^[\s\p{Cc}\p{Cf}\u034f\u115f\u1160\u2800\u3164\uffa0\ufe00-\ufe0f]*$/u;
/** SQLite truncates at NUL and replaces lone surrogates, so neither is stored. Invisible text becomes empty. */
export function normalizeText(text: string): string {
  if (text === "" || !COMPLEX_CHARACTER_PATTERN.test(text)) return text.trim();
  if (INVISIBLE_TEXT_PATTERN.test(text)) return "";
  return text.replaceAll("\0", "").toWellFormed().normalize("NFC").trim();
}

/** normalizeText for single-line fields: each run of whitespace becomes one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s{2,}|[^\S ]/g, " ");
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Counts code points, and only when the code units alone do not decide. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

const numberFormat = new Intl.NumberFormat("en-US");

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(
  itemCount: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(itemCount)} ${itemCount === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(parts: (string | number | null)[]): string {
  return parts.filter(Boolean).join(" · ");
}

const collator = new Intl.Collator(undefined, {
  sensitivity: "base",
  numeric: true,
});

export function compareNames(
  left: { name: string },
  right: { name: string },
): number {
  return collator.compare(left.name, right.name);
}

const MAX_SHORT_NAME_LENGTH = 40;

/** A long name loses its middle, because similar names differ at either end. */
export function shortenName(
  name: string,
  maxLength = MAX_SHORT_NAME_LENGTH,
): string {
  const characters = Array.from(name);
  const excessLength = characters.length - maxLength;
  if (excessLength > 0) characters.splice(maxLength / 2, excessLength + 1, "…");
  return characters.join("");
}

export function quoteName(name: string): string {
  return `“${shortenName(name)}”`;
}

export function describeDeletion({ name }: { name: string }): string {
  return `Deleted ${quoteName(name)}`;
}
