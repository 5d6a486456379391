import { useState } from "react";
import type { WriteThunk } from "@/store/write-path";
import { navigateBack } from "./navigate-back";
import { useWrite } from "./use-write";

/** A detail screen's record, and the action that deletes it and leaves the screen. */
export function useDetailRecord<StoredRecord>(
  storedRecord: StoredRecord | undefined,
  deletion: WriteThunk,
) {
  const runWrite = useWrite();
  // Keeps the screen filled during its closing transition, instead of flashing "not found".
  const [deletedRecord, setDeletedRecord] = useState<StoredRecord>();

  async function deleteRecord() {
    setDeletedRecord(storedRecord);
    if (await runWrite(deletion)) navigateBack();
    else setDeletedRecord(undefined);
  }

  return { record: storedRecord ?? deletedRecord, deleteRecord };
}
