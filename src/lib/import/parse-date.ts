import { isExists } from "date-fns/isExists";
import { uniq } from "es-toolkit/array";
import { mapValues } from "es-toolkit/object";
import { addCalendarDays } from "@/lib/dates";

export const DATE_ORDER_LABELS = {
  dayFirst: "Day first",
  monthFirst: "Month first",
  yearFirst: "Year first",
};

export type DateOrder = keyof typeof DATE_ORDER_LABELS;

const DATE_ORDERS = Object.keys(DATE_ORDER_LABELS) as DateOrder[];
const MAX_DATE_LENGTH = 80;
const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
// A spreadsheet's day number, from a date cell without a date format.
const SERIAL_DAY_PATTERN = /^([3-5]\d{4})(?:[.,]\d+)?$/;
const SERIAL_DAY_ZERO = "1899-12-30";
const YEAR_FIRST_PATTERN =
  /^(\d{4})(?:[-/.] ?(\d\d?)[-/.] ?(\d\d?)|(\d\d)(\d\d))(?:$|[Tt\s,.])/;
const NUMERIC_PATTERN = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?:$|[\s,])/;
const NAMED_MONTH_PATTERN =
  /^(?:(\d+) ([a-z]{3,})|([a-z]{3,}) (\d+)) (\d+)(?:$| )/;

function buildDate(
  yearText: string | undefined,
  month: number,
  day: number,
  currentYear: number,
): string | null {
  let year = Number(yearText);
  if (yearText?.length === 2)
    year += year + 2000 <= currentYear + 1 ? 2000 : 1900;
  if (year < 1800 || year > currentYear + 1 || !isExists(year, month - 1, day))
    return null;
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

function parseNamedMonthDate(text: string, currentYear: number): string | null {
  const words = text
    .toLowerCase()
    .replace(
      /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\bof\b/g,
      "",
    )
    .replace(/[\s,./'’-]+/g, " ")
    .trim();
  const [, leadingNumber, laterName, leadingName, laterNumber, lastNumber] =
    NAMED_MONTH_PATTERN.exec(words) ?? [];
  const month =
    MONTH_NAMES.findIndex((name) =>
      name.startsWith(leadingName ?? laterName ?? "?"),
    ) + 1;
  return leadingNumber?.length === 4
    ? buildDate(leadingNumber, month, Number(lastNumber), currentYear)
    : buildDate(
        lastNumber,
        month,
        Number(leadingNumber ?? laterNumber),
        currentYear,
      );
}

/** The calendar date as written, ignoring any time and zone; null when text is no date in that order. */
export function parseWrittenDate(
  text: string,
  order: DateOrder | null | undefined,
  currentYear: number,
): string | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const [, serialDay] = SERIAL_DAY_PATTERN.exec(text) ?? [];
  if (serialDay)
    return parseWrittenDate(
      addCalendarDays(SERIAL_DAY_ZERO, Number(serialDay)),
      order,
      currentYear,
    );

  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst)
    return buildDate(
      yearFirst[1],
      Number(yearFirst[2] ?? yearFirst[4]),
      Number(yearFirst[3] ?? yearFirst[5]),
      currentYear,
    );

  const [, first, separator, second, third] = NUMERIC_PATTERN.exec(text) ?? [];
  if (!first) return parseNamedMonthDate(text, currentYear);
  if (order === "dayFirst")
    return buildDate(third, Number(second), Number(first), currentYear);
  if (order === "monthFirst")
    return buildDate(third, Number(first), Number(second), currentYear);
  return order === "yearFirst" && separator !== "."
    ? buildDate(first, Number(second), Number(third), currentYear)
    : null;
}

/**
 * The orders that can read a column's numeric dates, and the one that the column proves.
 * provenOrder is null when several fit with different results, or when none fits every date.
 */
export function findDateOrders(texts: string[], currentYear: number) {
  const readings = uniq(texts.filter((text) => NUMERIC_PATTERN.test(text)))
    .map((text) =>
      mapValues(DATE_ORDER_LABELS, (_label, order) =>
        parseWrittenDate(text, order, currentYear),
      ),
    )
    .filter((dates) => Object.values(dates).some(Boolean));
  const [fittingOrder, ...otherOrders] = DATE_ORDERS.filter((order) =>
    readings.every((dates) => dates[order]),
  );
  const isProven =
    fittingOrder &&
    otherOrders.every((order) =>
      readings.every((dates) => dates[order] === dates[fittingOrder]),
    );
  return {
    possibleOrders: DATE_ORDERS.filter((order) =>
      readings.some((dates) => dates[order]),
    ),
    provenOrder: isProven ? fittingOrder : null,
  };
}
