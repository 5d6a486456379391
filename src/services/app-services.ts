import type { SqlConnection } from "@/lib/sql-connection";
import type { BillingService } from "@/services/billing/billing-service";
import type { FileSharingService } from "./file-sharing-service";

/** The device dependencies that an entry point passes to the app. */
export type AppServices = {
  openDatabase(): Promise<SqlConnection>;
  billing: BillingService;
  fileSharing: FileSharingService;
  getCurrentTime(): Date;
  createId(): string;
};
