import { View } from "react-native";
import { AppDialog } from "@/components/layout/AppDialog";
import { DialogBody } from "@/components/layout/DialogBody";
import { DialogButtons } from "@/components/layout/DialogButtons";
import { AppButton } from "@/components/ui/AppButton";
import { AppText, MutedText } from "@/components/ui/AppText";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { ProgressLine } from "@/components/ui/ProgressLine";
import { useExport } from "@/hooks/export/use-export";
import { useAppSelector } from "@/hooks/use-store";
import { formatCount } from "@/lib/text";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { layout } from "@/styles/layout";

export function ExportRow() {
  const isPro = useAppSelector(selectIsPro);
  const { state, isSharing, startExport, shareFile, closeExport } = useExport();
  return (
    <>
      <LabeledRow
        icon="tray-arrow-up"
        title="Export CSV"
        description={
          isPro ? "Entries, flight items and bottles" : "Part of Pro"
        }
        trailingIcon={isPro ? undefined : "lock-outline"}
        onPress={startExport}
      />
      {state.status === "writing" && (
        <AppDialog title="Export CSV">
          <ProgressLine label="Exporting" fraction={state.progress} />
        </AppDialog>
      )}
      {state.status === "written" && (
        <AppDialog title="Export ready" onDismiss={closeExport}>
          <DialogBody>
            {state.files.map((file) => (
              <View key={file.fileName} style={layout.row}>
                <View style={layout.fill}>
                  <AppText variant="titleSmall">
                    {file.title} · {formatCount(file.rowCount, "row")}
                  </AppText>
                  <MutedText variant="bodySmall">{file.fileName}</MutedText>
                </View>
                <AppButton
                  accessibilityLabel={`Share ${file.title}`}
                  disabled={isSharing}
                  onPress={() => shareFile(file)}
                >
                  Share
                </AppButton>
              </View>
            ))}
            <MutedText>
              Text that starts like a formula gets a leading apostrophe, which
              stops a spreadsheet from running it and which Import removes.
            </MutedText>
          </DialogBody>
          <DialogButtons>
            <AppButton onPress={closeExport}>Done</AppButton>
          </DialogButtons>
        </AppDialog>
      )}
    </>
  );
}
