import { CsvImportScreen } from "@/components/import/CsvImportScreen";
import { JournalLoadingScreen } from "@/components/layout/JournalLoadingScreen";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsJournalComplete } from "@/store/journal/journal-slice";

export default function ImportRoute() {
  const isComplete = useAppSelector(selectIsJournalComplete);
  return isComplete ? <CsvImportScreen /> : <JournalLoadingScreen />;
}
