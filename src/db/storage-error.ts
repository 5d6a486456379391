import { getErrorMessage } from "@/lib/errors";

/** The device refused a read or a write; a retry can succeed. */
export class StorageError extends Error {}

const PROGRAM_FAULT_PATTERN =
  /constraint failed|syntax error|no such (table|column)|too many SQL variables/i;

export function throwStorageError(cause: unknown): never {
  throw new StorageError(getErrorMessage(cause), { cause });
}

/** Throws a StorageError, unless error reports a wrong statement or parameter. */
export function rethrowSqlError(error: unknown): never {
  if (
    error instanceof TypeError ||
    PROGRAM_FAULT_PATTERN.test(getErrorMessage(error))
  )
    throw error;
  throwStorageError(error);
}
