import type { FileSharingService } from "@/services/file-sharing-service";

/** Holds exported files in memory, and downloads one where a phone would open the share sheet. */
export function createBrowserFileSharing(): FileSharingService {
  const urlsByFileName = new Map<string, string>();
  return {
    async writeFile(fileName, content) {
      urlsByFileName.set(
        fileName,
        URL.createObjectURL(new Blob([content], { type: "text/csv" })),
      );
    },
    async shareFile(fileName) {
      const href = urlsByFileName.get(fileName);
      if (!href) throw new Error(`fileName ${fileName} has not been written.`);
      Object.assign(document.createElement("a"), {
        href,
        download: fileName,
      }).click();
    },
    async deleteFiles() {
      for (const url of urlsByFileName.values()) URL.revokeObjectURL(url);
      urlsByFileName.clear();
    },
  };
}
