/** SQLite truncates at NUL and replaces lone surrogates, so neither is stored. */
export function normalizeText(text: string): string {
  return text.replaceAll("\0", "").toWellFormed().normalize("NFC").trim();
}

/** normalizeText for single-line fields: each run of whitespace becomes one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, " ");
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

const numberFormat = new Intl.NumberFormat("en-US");

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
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
