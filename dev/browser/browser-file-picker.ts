import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "@/lib/import/decode-file";

/** expo-file-system has no web implementation, so this reads the browser's File objects. */
export async function pickBrowserFiles(
  maxByteCount: number,
): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  const files = (assets ?? []).flatMap(({ file }) => file ?? []);
  return Promise.all(
    files.map(async (file) => ({
      name: file.name,
      bytes:
        file.size > maxByteCount
          ? null
          : new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
