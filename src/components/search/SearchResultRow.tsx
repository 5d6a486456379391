import { use } from "react";
import { TastingRow, type FieldTextProps } from "@/components/entry/TastingRow";
import { MutedText } from "@/components/ui/AppText";
import { SearchTermsContext } from "@/contexts/search-terms-context";
import type { Tasting } from "@/lib/drink/tasting";
import { findFieldMatches } from "@/lib/search/field-matches";
import { listMatchLines } from "@/lib/search/match-lines";
import { HighlightedText } from "./HighlightedText";

function MatchedField({ tasting, field }: FieldTextProps) {
  const terms = use(SearchTermsContext);
  const match = findFieldMatches(tasting, terms).find(
    (candidate) => candidate.isOwn && candidate.field === field,
  );
  return match ? (
    <HighlightedText text={match.text} ranges={match.ranges} />
  ) : (
    tasting[field]
  );
}

function MatchLines({ tasting }: { tasting: Tasting }) {
  const terms = use(SearchTermsContext);
  return listMatchLines(findFieldMatches(tasting, terms)).map(
    ({ label, text, ranges }, index) => (
      <MutedText key={index} numberOfLines={1}>
        {`${label}: `}
        <HighlightedText text={text} ranges={ranges} />
      </MutedText>
    ),
  );
}

type SearchResultRowProps = {
  tasting: Tasting;
  onOpen: (tasting: Tasting) => void;
};

/** A TastingRow with its matches highlighted, and an excerpt of each match that the row would not show. */
export function SearchResultRow({ tasting, onOpen }: SearchResultRowProps) {
  const terms = use(SearchTermsContext);
  const labelSuffix = listMatchLines(findFieldMatches(tasting, terms))
    .map(({ label, text }) => `, ${label}: ${text}`)
    .join("");

  return (
    <TastingRow
      tasting={tasting}
      FieldText={MatchedField}
      labelSuffix={labelSuffix}
      onPress={() => onOpen(tasting)}
    >
      {labelSuffix === "" ? undefined : <MatchLines tasting={tasting} />}
    </TastingRow>
  );
}
