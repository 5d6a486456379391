import { millisecondsInDay } from "date-fns/constants";
import { formatNumber } from "./text";
import type { Settings } from "./types";

export const FREE_ENTRY_LIMIT = 25;

const CACHE_LIFETIME_MS = 7 * millisecondsInDay;
const CLOCK_SKEW_TOLERANCE_MS = millisecondsInDay;

/** "unconfirmed": the last check found a subscription, but is too old to trust. */
export type ProStatus = "active" | "unconfirmed" | "inactive";

export function getProStatus(
  { proActive, proCheckedAt }: Pick<Settings, "proActive" | "proCheckedAt">,
  currentTimeMs: number,
): ProStatus {
  if (!proActive || proCheckedAt === null) return "inactive";
  const cacheAgeMs = currentTimeMs - Date.parse(proCheckedAt);
  const isTrusted =
    cacheAgeMs <= CACHE_LIFETIME_MS && cacheAgeMs >= -CLOCK_SKEW_TOLERANCE_MS;
  return isTrusted ? "active" : "unconfirmed";
}

export function formatEntryUsage(ownEntryCount: number): string {
  return `${formatNumber(ownEntryCount)} of ${FREE_ENTRY_LIMIT} entries`;
}

export const UNCONFIRMED_SUBSCRIPTION_MESSAGE =
  "Connect to confirm your subscription";
