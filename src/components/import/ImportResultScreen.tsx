import { router } from "expo-router";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { AppButton } from "@/components/ui/AppButton";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { useAnnouncement } from "@/hooks/use-announcement";
import { describeAdditions } from "@/lib/import/describe-plan";
import type { CsvImportPlan } from "@/lib/import/import-plan";
import { layout } from "@/styles/layout";

type ImportResultScreenProps = {
  plan: CsvImportPlan;
  isUndoing: boolean;
  onUndo: () => void;
};

export function ImportResultScreen({
  plan,
  isUndoing,
  onUndo,
}: ImportResultScreenProps) {
  const title = `Imported ${describeAdditions(plan)}`;
  useAnnouncement(title);
  const hasOnlyBottles = plan.entries.length === 0 && plan.bottles.length > 0;

  return (
    <ScreenLayout
      title="Import CSV"
      hasBackButton
      footer={
        <>
          <AppButton mode="outlined" disabled={isUndoing} onPress={onUndo}>
            Undo
          </AppButton>
          <AppButton
            mode="contained"
            disabled={isUndoing}
            onPress={() => router.dismissTo(hasOnlyBottles ? "/cellar" : "/")}
            style={layout.grow}
          >
            Done
          </AppButton>
        </>
      }
    >
      <ContentScrollView isCentered>
        <EmptyListView
          icon="check-circle-outline"
          title={title}
          message="Until you leave this screen, Undo removes exactly what was added."
        />
      </ContentScrollView>
    </ScreenLayout>
  );
}
