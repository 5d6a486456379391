import { UnsavedChangesNotice } from "@/components/draft/UnsavedChangesNotice";
import { EditorLayout } from "@/components/form/EditorLayout";
import { FormScrollView } from "@/components/form/FormScrollView";
import { ConfirmationDialog } from "@/components/layout/ConfirmationDialog";
import { AppButton } from "@/components/ui/AppButton";
import { useEntryEditor } from "@/hooks/entry/use-entry-editor";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import type { EditorSession } from "@/store/entries/editor-session";
import { EntryFields } from "./EntryFields";
import { ExampleNotice } from "./ExampleNotice";
import { FlightNavigator } from "./FlightNavigator";

export function EntryEditor({
  session,
  onRevert,
}: {
  session: EditorSession;
  onRevert: () => void;
}) {
  const editor = useEntryEditor(session);
  const { form, anchors, leaveGuard, isSaving, unconfirmedDestination } =
    editor;
  const { storedEntry } = session;
  const isFlight = useFormSelector(
    form,
    ({ category }) => category === "flight",
  );

  return (
    <EditorLayout
      title={storedEntry ? "Edit tasting" : "New tasting"}
      isSaving={isSaving}
      onSave={() => editor.requestSave("detail")}
      toolbar={isFlight && <FlightNavigator form={form} anchors={anchors} />}
      secondaryButton={
        !storedEntry && (
          <AppButton
            mode="outlined"
            disabled={isSaving}
            onPress={() => editor.requestSave("next-entry")}
          >
            Save and add another
          </AppButton>
        )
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
        <EntryFields form={form} session={session} isFlight={isFlight} />
      </FormScrollView>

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
      {unconfirmedDestination && (
        <ConfirmationDialog
          title={
            isFlight
              ? "Save without the single scores?"
              : "Save without the flight?"
          }
          message={
            isFlight
              ? "A flight is scored glass by glass, so the scores you set before switching will be dropped."
              : "This is no longer a flight, so its drinks, with their scores and notes, will be dropped."
          }
          dismissLabel="Keep editing"
          confirmLabel="Drop and save"
          onConfirm={() => editor.commitSave(unconfirmedDestination)}
          onClose={editor.cancelSave}
        />
      )}
    </EditorLayout>
  );
}
