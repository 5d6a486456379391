import { attempt } from "es-toolkit/util";

/** Null when text is not JSON. */
export function parseJson(text: string): unknown {
  const [, value] = attempt(() => JSON.parse(text));
  return value;
}
