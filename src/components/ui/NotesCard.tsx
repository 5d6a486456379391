import { AppText } from "./AppText";
import { SectionCard } from "./SectionCard";

export function NotesCard({ notes }: { notes: string }) {
  if (notes === "") return null;
  return (
    <SectionCard title="Notes">
      <AppText selectable variant="bodyLarge">
        {notes}
      </AppText>
    </SectionCard>
  );
}
