import { useState } from "react";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { useFilePicker } from "@/hooks/import/use-file-picker";
import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { selectHasExamples } from "@/store/entries/entry-selectors";
import { loadExamples, removeExamples } from "@/store/entries/example-thunks";
import { DeleteAllDialog } from "./DeleteAllDialog";
import { ExportRow } from "./ExportRow";

const EXAMPLE_ACTIONS = {
  remove: {
    icon: "lightbulb-off-outline",
    title: "Remove examples",
    createWrite: removeExamples,
    confirmation: "Examples removed",
  },
  load: {
    icon: "lightbulb-outline",
    title: "Load example journal",
    createWrite: loadExamples,
    confirmation: "Examples added to your Journal",
  },
};

export function DataSection() {
  const hasExamples = useAppSelector(selectHasExamples);
  const chooseFiles = useFilePicker();
  const runWrite = useWrite();

  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const exampleAction = EXAMPLE_ACTIONS[hasExamples ? "remove" : "load"];

  return (
    <SectionCard title="Your data" isList>
      <ExportRow />
      <LabeledRow
        icon="tray-arrow-down"
        title="Import CSV"
        description="From an export, another app or a spreadsheet"
        onPress={chooseFiles}
      />
      <LabeledRow
        icon={exampleAction.icon}
        title={exampleAction.title}
        onPress={() =>
          runWrite(exampleAction.createWrite(), exampleAction.confirmation)
        }
      />
      <LabeledRow
        icon="trash-can-outline"
        title="Delete all data"
        isDestructive
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <DeleteAllDialog onClose={() => setIsConfirmingDelete(false)} />
      )}
    </SectionCard>
  );
}
