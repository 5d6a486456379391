import { BottleListScreen } from "@/components/bottle/BottleListScreen";
import { useAppSelector } from "@/hooks/use-store";
import { selectResetCount } from "@/store/journal/journal-slice";

export default function CellarRoute() {
  const resetCount = useAppSelector(selectResetCount);
  return <BottleListScreen key={resetCount} />;
}
