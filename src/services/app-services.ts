import type { SqlConnection } from "@/lib/sql-connection";
import type { BillingService } from "@/services/billing/billing-service";
import type { FileSharingService } from "./file-sharing-service";
import type { HapticName } from "./haptics";
import type { ScreenReaderService } from "./screen-reader";

/** The device dependencies that an entry point passes to the app. */
export type AppServices = {
  openDatabase(): Promise<SqlConnection>;
  billing: BillingService;
  fileSharing: FileSharingService;
  screenReader: ScreenReaderService;
  playHaptic(name: HapticName): void;
  /** Receives every unexpected error. */
  reportError(error: unknown): void;
  getCurrentTime(): Date;
  createId(): string;
};
