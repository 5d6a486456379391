import { millisecondsInDay } from "date-fns/constants";
import {
  FREE_ENTRY_LIMIT,
  getElapsedMs,
  getProStatus,
  UNCONFIRMED_SUBSCRIPTION_MESSAGE,
  type ProStatus,
} from "@/lib/entitlement";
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
