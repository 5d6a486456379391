import { SearchScreen } from "@/components/search/SearchScreen";
import { useAppSelector } from "@/hooks/use-store";
import { selectResetCount } from "@/store/journal/journal-slice";

export default function SearchRoute() {
  const resetCount = useAppSelector(selectResetCount);
  return <SearchScreen key={resetCount} />;
}
