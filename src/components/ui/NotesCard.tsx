import { Text } from "react-native-paper";
import { SectionCard } from "./SectionCard";

export function NotesCard({ notes }: { notes: string }) {
  if (notes === "") return null;
  return (
    <SectionCard title="Notes">
      <Text selectable variant="bodyLarge">
        {notes}
      </Text>
    </SectionCard>
  );
}
