import { layout } from "@/styles/layout";
import { SectionCard } from "../../SectionCard";
import { TextBadge } from "../../TextBadge";

export function WordsCard({
  title,
  words,
}: {
  title: string;
  words: string[];
}) {
  if (words.length === 0) return null;
  return (
    <SectionCard title={title} style={layout.chipRow}>
      {words.map((word) => (
        <TextBadge key={word} label={word} />
      ))}
    </SectionCard>
  );
}
