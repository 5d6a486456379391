import { router } from "expo-router";
import { useServices } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import { useAppDispatch } from "@/hooks/use-store";
import { MAX_FILE_BYTE_COUNT } from "@/lib/import/decode-file";
import { filesPicked } from "@/store/import/import-slice";

/** Returns the function that opens the file picker, and then the import preview with the picked files. */
export function useFilePicker() {
  const dispatch = useAppDispatch();
  const { pickFiles, reportError } = useServices();
  const { showSnackbar } = useSnackbar();

  return async function chooseFiles() {
    const files = await pickFiles(MAX_FILE_BYTE_COUNT).catch((error) => {
      reportError(error);
      showSnackbar(
        "Couldn’t open that file. If it is in cloud storage, download it first.",
      );
      return [];
    });
    if (files.length === 0) return;
    dispatch(filesPicked(files));
    router.navigate("/import");
  };
}
