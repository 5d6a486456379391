import { SectionCard } from "@/components/ui/SectionCard";
import { TextBadge } from "@/components/ui/TextBadge";
import { layout } from "@/styles/layout";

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
