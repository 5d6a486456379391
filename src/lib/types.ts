import type { Drink } from "@/lib/drink/drink-fields";
import type { DrinkCategory, EntryCategory } from "./categories";

export type FlightItem = Drink & {
  id: string;
  entryId: string;
  /** The glass number, from 1. It never changes, so a removed glass leaves a gap. */
  position: number;
  note: string;
};

export type Entry = Drink & {
  id: string;
  category: EntryCategory;
  /** The category of a flight's glasses; null when it is unknown or the entry is no flight. */
  flightCategory: DrinkCategory | null;
  flavors: string[];
  tags: string[];
  occasion: string | null;
  location: string | null;
  notes: string;
  /** Local calendar date, YYYY-MM-DD. */
  tastedOn: string;
  bottleId: string | null;
  isExample: boolean;
  createdAt: string;
  updatedAt: string;
  /** Ordered by position; empty unless category is "flight". */
  flightItems: FlightItem[];
};

export type Bottle = {
  id: string;
  name: string;
  category: DrinkCategory;
  producer: string | null;
  vintage: number | null;
  quantity: number;
  location: string | null;
  /** Local calendar date, YYYY-MM-DD. */
  acquiredOn: string | null;
  notes: string;
  createdAt: string;
};

export type Collection = {
  id: string;
  name: string;
  createdAt: string;
  entryIds: string[];
};

export type CollectionMember = { collectionId: string; entryId: string };

export type ColorSchemeSetting = "system" | "light" | "dark";

export type Settings = {
  colorScheme: ColorSchemeSetting;
  ageConfirmedAt: string | null;
  onboardingCompletedAt: string | null;
  recentSearches: string[];
  proActive: boolean;
  proCheckedAt: string | null;
  /** Set once proCheckedAt was too old, so that setting the clock back does not restore Pro. */
  proCacheExpired: boolean;
  /** When a check found that the subscription had lapsed. */
  proEndedAt: string | null;
  /** When a purchase began to await approval or payment. */
  purchasePendingAt: string | null;
  examplesLoaded: boolean;
  /** The category of the last entry created, preselected for the next one. */
  lastCategory: EntryCategory;
};

/** The records that an export contains and an import adds to. */
export type JournalRecords = {
  entries: readonly Entry[];
  bottles: Bottle[];
  collections: Collection[];
};
