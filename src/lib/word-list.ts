import { exceedsLength, normalizeLine, normalizeText } from "./text";

const MAX_WORD_LENGTH = 30;
const MAX_WORD_COUNT = 20;

const SEPARATOR_PATTERN = /[,;\n，；、]/;

export type WordField = "flavors" | "tags";

/** The value of a flavor or tag field: its chips and the text typed after them. */
export type WordListValue = { words: string[]; pendingText: string };

export function countWordSeparators(text: string): number {
  return text.split(SEPARATOR_PATTERN).length - 1;
}

function findWordError(word: string, words: string[], field: WordField) {
  if (exceedsLength(word, MAX_WORD_LENGTH)) {
    return `Keep ${field} to ${MAX_WORD_LENGTH} characters each. Separate them with commas.`;
  }
  if (words.length >= MAX_WORD_COUNT) {
    return `A tasting can have up to ${MAX_WORD_COUNT} ${field}. Remove one to add another.`;
  }
  return undefined;
}

/**
 * Moves pendingText into words, normalized and without duplicates. A word
 * that breaks a limit stays in pendingText, and error names the limit.
 */
export function commitPendingWords(
  value: WordListValue,
  field: WordField,
): { value: WordListValue; error: string | undefined } {
  const text = [...value.words, value.pendingText].join(",");
  const candidates = normalizeText(text.toLowerCase())
    .split(SEPARATOR_PATTERN)
    .map(normalizeLine)
    .filter(Boolean);
  const words: string[] = [];
  const rejectedWords: string[] = [];
  let error: string | undefined;
  for (const word of new Set(candidates)) {
    const wordError = findWordError(word, words, field);
    (wordError ? rejectedWords : words).push(word);
    error ??= wordError;
  }
  return { value: { words, pendingText: rejectedWords.join(", ") }, error };
}
