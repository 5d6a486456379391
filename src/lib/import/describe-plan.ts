import { formatCount, quoteName } from "@/lib/text";
import {
  hasProRecords,
  type CsvImportPlan,
  type ImportNotice,
} from "./import-plan";

export function describeRecordCounts(
  tastingCount: number,
  bottleCount: number,
): string {
  return [
    tastingCount > 0 && formatCount(tastingCount, "tasting"),
    bottleCount > 0 && formatCount(bottleCount, "bottle"),
  ]
    .filter(Boolean)
    .join(" and ");
}

/** Such as "212 tastings"; empty when plan adds nothing. */
export function describeAdditions({
  entries,
  bottles,
  members,
  links,
}: CsvImportPlan): string {
  const relationCount = members.length + links.length;
  return (
    describeRecordCounts(entries.length, bottles.length) ||
    (relationCount > 0 ? formatCount(relationCount, "link") : "")
  );
}

/** Such as "Rows 2–4, 9", or the column names. */
export function describeNoticeSubject({
  rowNumbers,
  columnNames,
}: ImportNotice): string {
  if (columnNames.length > 0)
    return `${columnNames.length === 1 ? "Column" : "Columns"} ${columnNames.map(quoteName).join(", ")}`;
  const numberSet = new Set(
    [...rowNumbers].sort((left, right) => left - right),
  );
  const parts = Array.from(numberSet, (rowNumber) => {
    if (!numberSet.has(rowNumber - 1)) return `, ${rowNumber}`;
    return numberSet.has(rowNumber + 1) ? "" : `–${rowNumber}`;
  });
  return `${numberSet.size === 1 ? "Row" : "Rows"}${parts.join("").slice(1)}`;
}

/** What fullPlan has and freePlan does not. */
export function describeProRemainder(
  fullPlan: CsvImportPlan,
  freePlan: CsvImportPlan,
): string {
  const entryCount = fullPlan.entries.length - freePlan.entries.length;
  const parts = [
    entryCount > 0 && formatCount(entryCount, "tasting"),
    hasProRecords(fullPlan) && "all bottles, bottle links and collections",
  ];
  return `Left out without Pro: ${parts.filter(Boolean).join(", and ")}.`;
}
