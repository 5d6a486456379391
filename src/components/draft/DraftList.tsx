import { useState } from "react";
import { View } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { SectionCard } from "@/components/ui/SectionCard";
import { useFocusedSelector } from "@/hooks/use-store";
import { selectDrafts } from "@/store/drafts/drafts-slice";
import { layout } from "@/styles/layout";
import { DraftRow } from "./DraftRow";

const COLLAPSED_DRAFT_COUNT = 2;

export function DraftList() {
  const drafts = useFocusedSelector(selectDrafts);
  const [isExpanded, setIsExpanded] = useState(false);
  if (drafts.length === 0) return null;
  const hiddenCount = drafts.length - COLLAPSED_DRAFT_COUNT;

  return (
    <View style={layout.screenContent}>
      <SectionCard
        title={
          drafts.length === 1 ? "Unfinished tasting" : "Unfinished tastings"
        }
        isList
      >
        {drafts
          .slice(0, isExpanded ? undefined : COLLAPSED_DRAFT_COUNT)
          .map((draft) => (
            <DraftRow key={draft.entryId} draft={draft} />
          ))}
        {hiddenCount > 0 && (
          <AppButton
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            {isExpanded ? "Show fewer" : `Show ${hiddenCount} more`}
          </AppButton>
        )}
      </SectionCard>
    </View>
  );
}
