import { attempt } from "es-toolkit/util";

/** Null when text is not JSON. */
export function parseJson(text: string): unknown {
  const [, value] = attempt(() => JSON.parse(text));
  return value;
}

export function isTextList(value: unknown): boolean {
  return (
    Array.isArray(value) && value.every((item) => typeof item === "string")
  );
}

/** The strings in a value that should be a list of strings. */
export function extractTexts(value: unknown): string[] {
  return [value].flat().filter((item) => typeof item === "string");
}
