import { useState } from "react";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { FreeTierBanner } from "@/components/paywall/FreeTierBanner";
import { AppButton } from "@/components/ui/AppButton";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { ProgressLine } from "@/components/ui/ProgressLine";
import { useFilePicker } from "@/hooks/import/use-file-picker";
import { useFilePreview } from "@/hooks/import/use-file-preview";
import { useImport } from "@/hooks/import/use-import";
import { describeProRemainder } from "@/lib/import/describe-plan";
import { ImportButton } from "./ImportButton";
import { ImportResultScreen } from "./ImportResultScreen";
import { PlanSummary } from "./PlanSummary";
import { SourceCard } from "./SourceCard";

export function CsvImportScreen() {
  const chooseFiles = useFilePicker();
  const [addsMissingRelations, setAddsMissingRelations] = useState(false);
  const [progress, setProgress] = useState(0);
  const { chosenFiles, preview, isStale } = useFilePreview(
    addsMissingRelations,
    setProgress,
  );
  const fullPlan = preview?.plan ?? null;
  const {
    plan,
    limitReason,
    completedPlan,
    isRunning,
    startImport,
    startUndo,
  } = useImport(fullPlan, setProgress);
  if (completedPlan)
    return (
      <ImportResultScreen
        plan={completedPlan}
        isUndoing={isRunning}
        onUndo={startUndo}
      />
    );

  const hasFiles = chosenFiles.length > 0;
  const footer =
    isStale || isRunning ? (
      <ProgressLine
        label={isRunning ? "Importing" : "Reading"}
        fraction={progress}
      />
    ) : (
      <ImportButton
        plan={plan}
        isPartial={limitReason === "importLimit"}
        onPress={startImport}
      />
    );

  return (
    <ScreenLayout
      title="Import CSV"
      hasBackButton
      footer={hasFiles && footer}
      actions={
        hasFiles && (
          <AppButton disabled={isRunning} onPress={chooseFiles}>
            Add file
          </AppButton>
        )
      }
    >
      {limitReason && plan && fullPlan && (
        <FreeTierBanner
          reason={limitReason}
          message={describeProRemainder(fullPlan, plan)}
        />
      )}
      <ContentScrollView>
        {hasFiles ? (
          preview?.sources.map((source, fileIndex) => (
            <SourceCard
              key={fileIndex}
              source={source}
              fileIndex={fileIndex}
              choices={chosenFiles[fileIndex]?.choices}
            />
          ))
        ) : (
          <EmptyListView
            icon="tray-arrow-down"
            title="Bring your notes in"
            message="Choose a Palatebook export, or a CSV file from another app or a spreadsheet. You see a preview before anything is added."
            action={{ label: "Choose files", onPress: chooseFiles }}
          />
        )}
        {hasFiles && plan && (
          <PlanSummary
            plan={plan}
            addsMissingRelations={addsMissingRelations}
            onToggleRelations={() =>
              setAddsMissingRelations(!addsMissingRelations)
            }
            onAddFile={chooseFiles}
          />
        )}
      </ContentScrollView>
    </ScreenLayout>
  );
}
