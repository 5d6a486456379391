import { TastingRow } from "@/components/entry/TastingRow";
import { MutedText } from "@/components/ui/AppText";
import type { Tasting } from "@/lib/drink/tasting";
import { findFieldMatches } from "@/lib/search/field-matches";
import { listMatchLines } from "@/lib/search/match-lines";
import { HighlightedText } from "./HighlightedText";

type SearchResultRowProps = {
  tasting: Tasting;
  terms: string[];
  onOpen: (tasting: Tasting) => void;
};

/** A TastingRow with its matches highlighted, and an excerpt of each match that the row would not show. */
export function SearchResultRow({
  tasting,
  terms,
  onOpen,
}: SearchResultRowProps) {
  const matches = findFieldMatches(tasting, terms);
  const matchLines = listMatchLines(matches);
  const contents = Object.fromEntries(
    matches
      .filter(({ isOwn }) => isOwn)
      .map(({ field, text, ranges }) => [
        field,
        <HighlightedText key={field} text={text} ranges={ranges} />,
      ]),
  );

  return (
    <TastingRow
      tasting={tasting}
      contents={contents}
      labelSuffix={matchLines
        .map(({ label, text }) => `, ${label}: ${text}`)
        .join("")}
      onPress={() => onOpen(tasting)}
    >
      {matchLines.length > 0
        ? matchLines.map(({ label, text, ranges }, index) => (
            <MutedText key={index} numberOfLines={2}>
              {label}: <HighlightedText text={text} ranges={ranges} />
            </MutedText>
          ))
        : undefined}
    </TastingRow>
  );
}
