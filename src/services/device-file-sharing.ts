import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileSharingService } from "./file-sharing-service";

function getExportDirectory() {
  return new Directory(Paths.cache, "exports");
}

export const deviceFileSharing: FileSharingService = {
  async writeFile(fileName, content) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    // Bytes, because Android truncates a string at the first NUL.
    const bytes = new TextEncoder().encode(content);
    const file = new File(directory, fileName);
    file.write(bytes);
    // Android reports no error for a short write.
    if (file.size !== bytes.length)
      throw new Error(
        `Wrote ${file.size} of ${bytes.length} bytes to fileName ${fileName}.`,
      );
  },

  async shareFile(fileName) {
    await shareAsync(new File(getExportDirectory(), fileName).uri, {
      mimeType: "text/csv",
    });
  },

  async deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
