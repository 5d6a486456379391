import type { PickedFile } from "@/lib/import/decode-file";
import type { SqlConnection } from "@/lib/sql-connection";
import type { ColorSchemeSetting } from "@/lib/types";
import type { BillingService } from "@/services/billing/billing-service";
import type { FileSharingService } from "./file-sharing-service";
import type { HapticName } from "./haptics";
import type { ScreenReaderService } from "./screen-reader";

/** The device dependencies that an entry point passes to the app. */
export type AppServices = {
  openDatabase(): Promise<SqlConnection>;
  billing: BillingService;
  fileSharing: FileSharingService;
  /** Resolves with no files when the user cancels. A file above maxByteCount is not read. */
  pickFiles(maxByteCount: number): Promise<PickedFile[]>;
  /** Resolves whether the user shares text or dismisses the sheet. */
  shareText(text: string): Promise<unknown>;
  screenReader: ScreenReaderService;
  /** Makes the keyboard and the system's sheets follow the app's theme. */
  applyColorScheme(colorScheme: ColorSchemeSetting): void;
  playHaptic(name: HapticName): void;
  /** Receives every unexpected error. */
  reportError(error: unknown): void;
  getCurrentTime(): Date;
  createId(): string;
};
