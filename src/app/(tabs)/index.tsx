import { JournalScreen } from "@/components/journal/JournalScreen";

export default function JournalRoute() {
  return <JournalScreen />;
}
