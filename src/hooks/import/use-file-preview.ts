import { useEffect, useState } from "react";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import {
  filesReleased,
  selectChosenFiles,
  type ChosenFile,
} from "@/store/import/import-slice";
import { previewImport, type FilePreview } from "@/store/import/preview-thunks";

/** The preview of the chosen files. While isStale is true, preview is that of the previous choices. */
export function useFilePreview(
  addsMissingRelations: boolean,
  onProgress: (fraction: number) => void,
) {
  const dispatch = useAppDispatch();
  const chosenFiles = useAppSelector(selectChosenFiles);
  const [result, setResult] = useState<{
    preview: FilePreview;
    chosenFiles: ChosenFile[];
    addsMissingRelations: boolean;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    void dispatch(
      previewImport({
        addsMissingRelations,
        signal: controller.signal,
        onProgress,
      }),
    ).then(
      (preview) =>
        preview && setResult({ preview, chosenFiles, addsMissingRelations }),
    );
    return () => controller.abort();
  }, [addsMissingRelations, chosenFiles, dispatch, onProgress]);

  useEffect(() => () => void dispatch(filesReleased()), [dispatch]);

  return {
    chosenFiles,
    preview: result?.preview,
    isStale:
      result?.chosenFiles !== chosenFiles ||
      result.addsMissingRelations !== addsMissingRelations,
  };
}
