import { millisecondsInDay } from "date-fns/constants";
import { formatNumber } from "./text";
import type { Settings } from "./types";

export const FREE_ENTRY_LIMIT = 25;

const CACHE_LIFETIME_MS = 7 * millisecondsInDay;
const CLOCK_SKEW_TOLERANCE_MS = millisecondsInDay;

/** "unconfirmed": the last check found a subscription, but is too old to trust. */
export type ProStatus = "active" | "unconfirmed" | "inactive";

/** Infinity for a null timestamp. */
export function getElapsedMs(
  timestamp: string | null,
  currentTimeMs: number,
): number {
  return timestamp === null ? Infinity : currentTimeMs - Date.parse(timestamp);
}

export function isProCacheTooOld(
  { proCheckedAt }: Settings,
  currentTimeMs: number,
): boolean {
  return getElapsedMs(proCheckedAt, currentTimeMs) > CACHE_LIFETIME_MS;
}

export function getProStatus(
  settings: Settings,
  currentTimeMs: number,
): ProStatus {
  if (!settings.proActive || settings.proCheckedAt === null) return "inactive";
  const isTrusted =
    !settings.proCacheExpired &&
    !isProCacheTooOld(settings, currentTimeMs) &&
    getElapsedMs(settings.proCheckedAt, currentTimeMs) >=
      -CLOCK_SKEW_TOLERANCE_MS;
  return isTrusted ? "active" : "unconfirmed";
}

export function formatEntryUsage(ownEntryCount: number): string {
  return `${formatNumber(ownEntryCount)} of ${FREE_ENTRY_LIMIT} entries`;
}

export const UNCONFIRMED_SUBSCRIPTION_MESSAGE =
  "Connect to confirm your subscription";

/** The line with which the paywall says why it opened. */
export const PAYWALL_MESSAGES = {
  entryLimit: `The free journal holds ${FREE_ENTRY_LIMIT} entries.`,
  lastFreeEntry: `Saved. That was your ${FREE_ENTRY_LIMIT}th free tasting.`,
  cellar: "The cellar is part of Palatebook Pro.",
  bottleLink: "Bottle links are part of Palatebook Pro.",
  collections: "Collections are part of Palatebook Pro.",
  importLimit: `This import goes past the free journal’s ${FREE_ENTRY_LIMIT} entries.`,
  importRecords:
    "This import has bottles or collections, which are part of Palatebook Pro.",
  export: "Export is part of Palatebook Pro.",
};

export type PaywallReason = keyof typeof PAYWALL_MESSAGES;
