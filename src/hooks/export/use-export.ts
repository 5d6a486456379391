import { useState } from "react";
import { useServices } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { useAppDispatch } from "@/hooks/use-store";
import { SHARE_FAILURE_MESSAGE } from "@/lib/share-text";
import { exportJournal, type ExportedFile } from "@/store/export/export-thunks";

type ExportState =
  | { status: "idle" }
  | { status: "writing"; progress: number }
  | { status: "written"; files: ExportedFile[] };

export function useExport() {
  const dispatch = useAppDispatch();
  const { fileSharing, reportError } = useServices();
  const requireAccess = useProGate();
  const { showSnackbar } = useSnackbar();
  const { runTask } = useExclusiveTask();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile({ fileName }: ExportedFile) {
    setIsSharing(true);
    await fileSharing.shareFile(fileName).catch((error) => {
      reportError(error);
      showSnackbar(SHARE_FAILURE_MESSAGE);
    });
    setIsSharing(false);
  }

  function closeExport() {
    setState({ status: "idle" });
    // On iOS the share promise may never settle.
    setIsSharing(false);
  }

  async function writeFiles() {
    if (!(await requireAccess("export"))) return;
    setState({ status: "writing", progress: 0 });
    const result = await dispatch(
      exportJournal((progress) => setState({ status: "writing", progress })),
    );
    if (!result.ok) {
      closeExport();
      return showSnackbar(result.message);
    }
    setState({ status: "written", files: result.files });
    const [entriesFile] = result.files;
    if (entriesFile) void shareFile(entriesFile);
  }

  return {
    state,
    isSharing,
    startExport: () => runTask(writeFiles),
    shareFile,
    closeExport,
  };
}
