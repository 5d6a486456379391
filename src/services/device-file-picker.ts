import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { PickedFile } from "@/lib/import/decode-file";

export async function pickDeviceFiles(
  maxByteCount: number,
): Promise<PickedFile[]> {
  // Android disables CSV files when it is asked for the CSV types.
  const { assets } = await getDocumentAsync({ type: "*/*", multiple: true });
  const copies = (assets ?? []).map(({ name, uri }) => ({
    name,
    file: new File(uri),
  }));
  try {
    return await Promise.all(
      copies.map(async ({ name, file }) => ({
        name,
        bytes: file.size > maxByteCount ? null : await file.bytes(),
      })),
    );
  } finally {
    // The picker copies each file to the cache directory.
    for (const { file } of copies) if (file.exists) file.delete();
  }
}
