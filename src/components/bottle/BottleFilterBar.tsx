import { View } from "react-native";
import { ListSummary } from "@/components/ui/ListSummary";
import { SearchInput } from "@/components/ui/SearchInput";
import { formatBottleTotal } from "@/lib/bottles";
import type { Bottle } from "@/lib/types";

type BottleFilterBarProps = {
  query: string;
  matchingBottles: Bottle[];
  onChange: (query: string) => void;
};

export function BottleFilterBar({
  query,
  matchingBottles,
  onChange,
}: BottleFilterBarProps) {
  return (
    <View>
      <SearchInput label="Filter bottles" query={query} onChange={onChange} />
      <ListSummary
        text={
          matchingBottles.length > 0
            ? `${formatBottleTotal(matchingBottles)} in stock`
            : "No bottle matches"
        }
      />
    </View>
  );
}
