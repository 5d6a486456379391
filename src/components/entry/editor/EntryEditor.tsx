import { useState } from "react";
import { UnsavedChangesNotice } from "@/components/draft/UnsavedChangesNotice";
import { GlassNamingForm } from "@/components/flight/GlassNamingForm";
import { GlassSelector } from "@/components/flight/GlassSelector";
import { EditorLayout } from "@/components/form/EditorLayout";
import { FormScrollView } from "@/components/form/FormScrollView";
import { ConfirmationDialog } from "@/components/layout/ConfirmationDialog";
import { useEditorSession } from "@/contexts/editor-session-context";
import { useEntryEditor } from "@/hooks/entry/use-entry-editor";
import type { GlassSelection } from "@/hooks/entry/use-glass-actions";
import { hasItemContent } from "@/lib/form/flight-form";
import { EntryFields } from "./EntryFields";
import { ExampleNotice } from "./ExampleNotice";
import { SaveOmissionDialog } from "./SaveOmissionDialog";

const GLASS_PATH_PATTERN = /^flightItems\[(\d+)\]\.(\w+)/;

type EntryEditorProps = { startsInNamingForm?: boolean; onRevert: () => void };

export function EntryEditor({
  startsInNamingForm = false,
  onRevert,
}: EntryEditorProps) {
  const session = useEditorSession();
  const { storedEntry, initialValues } = session;
  const startsAsFlight = initialValues.category === "flight";
  const [isNaming, setIsNaming] = useState(
    startsInNamingForm && startsAsFlight,
  );
  const [selection, setSelection] = useState<GlassSelection>(() => ({
    index: 0,
    shouldFocusName: startsAsFlight
      ? !initialValues.flightItems.some(hasItemContent)
      : initialValues.name === "",
  }));

  function revealField(path: string) {
    const [, indexText, field = ""] = GLASS_PATH_PATTERN.exec(path) ?? [];
    if (indexText)
      setSelection({ index: Number(indexText), shouldFocusName: false });
    if (!["name", "producer", "year"].includes(field)) setIsNaming(false);
  }

  const editor = useEntryEditor(session, revealField);
  const { form, anchors, leaveGuard, isSaving, omissionPrompt } = editor;

  function selectGlass(nextSelection: GlassSelection) {
    setSelection(nextSelection);
    anchors.scrollToTop();
  }

  function toggleNamingForm() {
    setIsNaming(!isNaming);
    selectGlass({ ...selection, shouldFocusName: false });
  }

  const addAnotherAction = storedEntry
    ? undefined
    : {
        label: "Save and add another",
        onPress: () => editor.requestSave("next-entry"),
      };
  const formTitle = storedEntry ? "Edit tasting" : "New tasting";

  return (
    <form.AppForm>
      <EditorLayout
        title={isNaming ? "Name the glasses" : formTitle}
        isSaving={isSaving}
        onSave={() => editor.requestSave("detail")}
        secondaryAction={
          isNaming
            ? { label: "Back to scores", onPress: toggleNamingForm }
            : addAnotherAction
        }
      >
        {storedEntry?.isExample && <ExampleNotice />}
        {storedEntry && session.isResumed && (
          <UnsavedChangesNotice
            entry={storedEntry}
            message="This includes your unsaved changes from earlier."
            onRevert={onRevert}
          />
        )}
        <FormScrollView anchors={anchors}>
          {isNaming ? (
            <GlassNamingForm />
          ) : (
            <EntryFields
              selection={selection}
              onSelect={selectGlass}
              onNameGlasses={toggleNamingForm}
            />
          )}
        </FormScrollView>
        <form.Subscribe selector={({ values }) => values.category === "flight"}>
          {(isFlight) =>
            isFlight &&
            !isNaming && (
              <GlassSelector
                selectedIndex={selection.index}
                onSelect={selectGlass}
              />
            )
          }
        </form.Subscribe>
        {leaveGuard.isBlocked && (
          <ConfirmationDialog
            title="Leave without saving?"
            message="Finish later keeps this as an unfinished tasting in your Journal."
            dismissLabel="Keep editing"
            alternative={{
              label: "Finish later",
              onPress: editor.leaveWithDraft,
            }}
            confirmLabel="Discard"
            onConfirm={editor.leaveWithoutDraft}
            onClose={leaveGuard.cancelLeave}
          />
        )}
        {omissionPrompt && <SaveOmissionDialog {...omissionPrompt} />}
      </EditorLayout>
    </form.AppForm>
  );
}
