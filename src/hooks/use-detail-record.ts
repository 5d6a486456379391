import { router, useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import { useState } from "react";
import { useSnackbar } from "@/contexts/snackbar-context";
import { describeDeletion } from "@/lib/text";
import type { WriteThunk } from "@/store/write-path";
import { useWrite } from "./use-write";

/** A detail screen's record, and the action that deletes it and closes every screen that shows it. */
export function useDetailRecord<
  StoredRecord extends { id: string; name: string },
>(
  storedRecord: StoredRecord | undefined,
  createDeleteWrite: (recordId: string) => WriteThunk,
) {
  const navigation = useNavigation();
  const runWrite = useWrite();
  const { showSnackbar } = useSnackbar();
  // Keeps the screen filled during its closing transition, instead of flashing "not found".
  const [deletedRecord, setDeletedRecord] = useState<StoredRecord>();

  function closeRecordScreens(recordId: string) {
    const state = navigation.getState();
    const routes = (state?.routes ?? []).filter(
      ({ params }) => (params as { id?: string } | undefined)?.id !== recordId,
    );
    if (!state || routes.length === 0) return router.replace("/");
    navigation.dispatch(
      CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
    );
  }

  async function deleteRecord() {
    if (!storedRecord) return;
    setDeletedRecord(storedRecord);
    if (!(await runWrite(createDeleteWrite(storedRecord.id))))
      return setDeletedRecord(undefined);
    showSnackbar(describeDeletion(storedRecord), { isForNextScreen: true });
    closeRecordScreens(storedRecord.id);
  }

  return { record: storedRecord ?? deletedRecord, deleteRecord };
}
