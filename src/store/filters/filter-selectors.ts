import { createSelector } from "@reduxjs/toolkit";
import { partition } from "es-toolkit/array";
import {
  CATEGORY_ICONS,
  CATEGORY_LABELS,
  ENTRY_CATEGORIES,
} from "@/lib/categories";
import type { FilterField, ListFilters } from "@/lib/search/list-rows";
import type { Entry } from "@/lib/types";
import {
  selectCollectionById,
  selectCollectionEntries,
  selectCollections,
} from "@/store/collections/collections-slice";
import type { RootState } from "@/store/root-reducer";
import { selectFilters } from "./filters-slice";

const FILTER_ICONS: Record<FilterField, string> = {
  producer: "storefront-outline",
  flavors: "fruit-cherries",
  tags: "tag-outline",
  occasion: "party-popper",
  location: "map-marker-outline",
};

/** The entries of the filtered collection, or all of them. */
export function selectListedEntries(state: RootState): readonly Entry[] {
  return selectCollectionEntries(
    state,
    selectCollectionById(state, selectFilters(state).collectionId),
  );
}

type FilterChoice = {
  field: keyof ListFilters;
  value: string;
  label: string;
  icon: string;
};

/** Every category and collection, and each value that is being filtered by. */
export const selectFilterChoices = createSelector(
  [selectFilters, selectCollections],
  (filters, collections) => {
    const choices: FilterChoice[] = [
      ...(Object.keys(FILTER_ICONS) as FilterField[]).flatMap((field) => {
        const value = filters[field];
        return value === undefined
          ? []
          : { field, value, label: value, icon: FILTER_ICONS[field] };
      }),
      ...ENTRY_CATEGORIES.map((value) => ({
        field: "category" as const,
        value,
        label: CATEGORY_LABELS[value],
        icon: CATEGORY_ICONS[value],
      })),
      ...collections.map(({ id, name }) => ({
        field: "collectionId" as const,
        value: id,
        label: name,
        icon: "bookmark-outline",
      })),
    ];
    const [activeChoices, inactiveChoices] = partition(
      choices,
      ({ field, value }) => filters[field] === value,
    );
    return { activeChoices, inactiveChoices };
  },
);
