import type { DrinkCategory, EntryCategory } from "./categories";
import type { Scores } from "./scores";

export type FlightItem = Scores & {
  id: string;
  entryId: string;
  /** The glass number, starting at 1. */
  position: number;
  name: string;
  note: string;
};

export type Entry = Scores & {
  id: string;
  category: EntryCategory;
  name: string;
  producer: string | null;
  year: number | null;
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

export type Settings = {
  ageConfirmedAt: string | null;
  onboardingCompletedAt: string | null;
  recentSearches: string[];
  proActive: boolean;
  proCheckedAt: string | null;
  examplesLoaded: boolean;
  /** The category of the last entry created, preselected for the next one. */
  lastCategory: EntryCategory;
};
