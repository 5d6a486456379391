import { partition } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { EMPTY_DRINK } from "@/lib/drink/drink-fields";
import { parseAbv, parseWholeNumber } from "@/lib/number-text";
import { quantitySchema, type BottleContent } from "@/lib/schemas/bottle";
import type { EntryContent } from "@/lib/schemas/entry";
import { abvSchema } from "@/lib/schemas/fields";
import {
  SCORE_DIMENSIONS,
  SCORE_LABELS,
  SCORE_NOTE_FIELDS,
  type Score,
} from "@/lib/scores";
import { convertRating, parseRating } from "./parse-rating";
import type { RowReader } from "./row-reader";
import { unformatNumber } from "./spreadsheet-numbers";
import type { TableMapping } from "./table-mapping";

function readScores(
  reader: RowReader,
  { scoreScale, ratingScale }: TableMapping,
) {
  function readScore(
    cell: { header: string; text: string },
    defaultScale: number | null | undefined,
    roundingLabel: string,
  ): Score {
    const rating = parseRating(cell.text);
    const scale = rating?.ownScale ?? defaultScale ?? 0;
    const conversion = rating && convertRating(rating.value, scale);
    if (!conversion) return reader.moveToNotes(cell);
    if (conversion.isRounded)
      reader.addNoteLine(`${roundingLabel} ${rating.value} of ${scale}`);
    return conversion.score;
  }

  const scores = pick(EMPTY_DRINK, [...SCORE_DIMENSIONS, ...SCORE_NOTE_FIELDS]);
  let hasNumericScore = false;
  for (const dimension of SCORE_DIMENSIONS) {
    const [[scoreCell, ...extraScoreCells], noteCells] = partition(
      reader.listCells(dimension),
      ({ text }) => parseRating(text) !== null,
    );
    scores[`${dimension}Note`] = noteCells.map(({ text }) => text).join("\n");
    extraScoreCells.forEach(reader.moveToNotes);
    if (!scoreCell) continue;
    hasNumericScore = true;
    scores[dimension] = readScore(
      scoreCell,
      scoreScale,
      `${SCORE_LABELS[dimension]} rated`,
    );
  }

  for (const ratingCell of reader.listCells("rating")) {
    if (hasNumericScore) reader.addNoteCell(ratingCell);
    else scores.palate = readScore(ratingCell, ratingScale, "Rated");
  }
  return scores;
}

/** The input of the entry content schema, except that tastedOn is null for an undated row. */
export function readTastingRow(reader: RowReader, mapping: TableMapping) {
  return {
    name: reader.readName(),
    producer: reader.readLine("producer"),
    year: reader.readYear(),
    abv: reader.readValue(
      "abv",
      (text) => abvSchema.safeParse(parseAbv(unformatNumber(text))).data,
    ),
    category: reader.readCategory(),
    ...readScores(reader, mapping),
    flavors: reader.readWords("flavors"),
    tags: reader.readWords("tags"),
    occasion: reader.readLine("occasion"),
    location: reader.readLine("location"),
    tastedOn: reader.readDate(),
    flightCategory: null,
    flightItems: [],
    bottleId: null,
    notes: reader.readNotes(),
  } satisfies Record<keyof EntryContent, unknown>;
}

export function readBottleRow(reader: RowReader) {
  return {
    name: reader.readName(),
    producer: reader.readLine("producer"),
    vintage: reader.readYear(),
    category: reader.readCategory(),
    quantity:
      reader.readValue(
        "quantity",
        (text) =>
          quantitySchema.safeParse(parseWholeNumber(unformatNumber(text))).data,
      ) ?? 1,
    location: reader.readLine("location"),
    acquiredOn: reader.readDate(),
    notes: reader.readNotes(),
  } satisfies Record<keyof BottleContent, unknown>;
}
