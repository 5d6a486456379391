/** A private directory of exported CSV files, and the system share sheet. */
export type FileSharingService = {
  writeFile(fileName: string, content: string): Promise<void>;
  /** Resolves whether the user shares the file or dismisses the sheet. */
  shareFile(fileName: string): Promise<void>;
  deleteFiles(): Promise<void>;
};
