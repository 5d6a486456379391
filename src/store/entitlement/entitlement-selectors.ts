import { millisecondsInDay } from "date-fns/constants";
import {
  FREE_ENTRY_LIMIT,
  getElapsedMs,
  getProStatus,
  UNCONFIRMED_SUBSCRIPTION_MESSAGE,
  type PaywallReason,
  type ProStatus,
} from "@/lib/entitlement";
import { hasProRecords, type CsvImportPlan } from "@/lib/import/import-plan";
import { selectOwnEntryCount } from "@/store/entries/entry-selectors";
import type { RootState } from "@/store/root-reducer";

export function selectProStatus(state: RootState): ProStatus {
  return getProStatus(state.settings, state.clock.timeMs);
}

export function selectIsPro(state: RootState): boolean {
  return selectProStatus(state) === "active";
}

export function selectCanAddEntry(state: RootState): boolean {
  return selectIsPro(state) || selectOwnEntryCount(state) < FREE_ENTRY_LIMIT;
}

export function selectIsPurchasePending({ settings }: RootState): boolean {
  return settings.purchasePendingAt !== null;
}

const LAPSE_NOTICE_DURATION_MS = 30 * millisecondsInDay;

/** What a user without Pro should know about their subscription, if anything. */
export function selectSubscriptionNotice(state: RootState): string | undefined {
  if (selectProStatus(state) === "unconfirmed")
    return UNCONFIRMED_SUBSCRIPTION_MESSAGE;
  if (selectIsPurchasePending(state)) return "Your purchase awaits approval";
  return getElapsedMs(state.settings.proEndedAt, state.clock.timeMs) <
    LAPSE_NOTICE_DURATION_MS
    ? "Pro has ended. Everything you saved is still here."
    : undefined;
}

export function selectFreeEntryCount(state: RootState): number {
  return Math.max(0, FREE_ENTRY_LIMIT - selectOwnEntryCount(state));
}

/** Why plan needs Pro; undefined when the user can store it. */
export function selectImportPaywallReason(
  state: RootState,
  plan: CsvImportPlan,
): PaywallReason | undefined {
  if (selectIsPro(state)) return undefined;
  if (plan.entries.length > selectFreeEntryCount(state)) return "importLimit";
  return hasProRecords(plan) ? "importRecords" : undefined;
}
