import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { AppDialog } from "@/components/layout/AppDialog";
import { DialogButtons } from "@/components/layout/DialogButtons";
import { AppButton } from "@/components/ui/AppButton";
import { AppText, MutedText } from "@/components/ui/AppText";
import { LabeledRow } from "@/components/ui/LabeledRow";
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
        <AppDialog title="Exporting…">
          <View>
            <ProgressBar
              aria-label="Export progress"
              animatedValue={state.progress}
              progress={state.progress}
            />
          </View>
          <MutedText>{Math.round(state.progress * 100)}%</MutedText>
        </AppDialog>
      )}
      {state.status === "written" && (
        <AppDialog title="Export ready" onDismiss={closeExport}>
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
          <DialogButtons>
            <AppButton onPress={closeExport}>Done</AppButton>
          </DialogButtons>
        </AppDialog>
      )}
    </>
  );
}
