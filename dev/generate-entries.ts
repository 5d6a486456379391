import { alea } from "seedrandom";
import { DRINK_CATEGORIES, type DrinkCategory } from "@/lib/categories";
import { addCalendarDays, toCalendarDate } from "@/lib/dates";
import { EMPTY_DRINK, type Drink } from "@/lib/drink/drink-fields";
import { getGlassName } from "@/lib/drink/tasting";
import { getVocabulary } from "@/lib/history/vocabulary";
import type { Scores } from "@/lib/scores";
import type { Entry } from "@/lib/types";
import sampleWords from "./sample-words.json";

const MAX_AGE_DAYS = 3_650;
const MIN_ABV = { wine: 10, spirit: 40, beer: 4, cocktail: 15 };

/** Varied own entries. The same arguments give the same entries. */
export function generateEntries(
  entryCount: number,
  randomSeed: string,
  currentTime: Date,
): Entry[] {
  const random = alea(randomSeed);
  const today = toCalendarDate(currentTime);

  const pickInteger = (limit: number) => Math.floor(random() * limit);
  // Squaring favors the first items, as real journals repeat their favorites.
  const pickItem = <Item>(items: readonly Item[]) =>
    items[Math.floor(random() ** 2 * items.length)] as Item;
  const pickItems = (items: string[], maxCount: number) => [
    ...new Set(
      Array.from({ length: pickInteger(maxCount + 1) }, () => pickItem(items)),
    ),
  ];
  const pickOptional = <Value>(probability: number, value: Value) =>
    random() < probability ? value : null;
  const createId = () =>
    "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
      pickInteger(16).toString(16),
    );
  const createName = (category: DrinkCategory) =>
    `${pickItem(sampleWords.labels)} ${pickItem(sampleWords.styles[category])}`;

  function createScores(): Scores {
    const bestScore = 10 - Math.floor(random() ** 2 * 17) / 2;
    const createScore = () =>
      pickOptional(0.92, bestScore - pickInteger(5) / 2);
    return {
      nose: createScore(),
      palate: createScore(),
      finish: createScore(),
    };
  }

  function createNotes(flavors: string[], maxSentenceCount: number) {
    return pickItems(sampleWords.sentences, maxSentenceCount)
      .join(" ")
      .replace(/%/g, () => pickItem(flavors));
  }

  function createDrink(category: DrinkCategory, flavors: string[]): Drink {
    const producer = `${pickItem(sampleWords.producerPrefixes)}${pickItem(sampleWords.producerSuffixes)} ${pickItem(sampleWords.producerTypes[category])}`;
    const scoreNoteLength = random() < 0.2 ? 2 : 0;
    return {
      name: createName(category),
      producer: pickOptional(0.85, producer),
      year: pickOptional(
        category === "wine" ? 0.9 : 0.15,
        currentTime.getFullYear() - 1 - pickInteger(30),
      ),
      ...createScores(),
      noseNote: createNotes(flavors, scoreNoteLength),
      palateNote: createNotes(flavors, scoreNoteLength),
      finishNote: createNotes(flavors, scoreNoteLength),
      abv: pickOptional(0.4, (MIN_ABV[category] * 10 + pickInteger(50)) / 10),
    };
  }

  function createEntry(): Entry {
    const id = createId();
    const category = pickItem(DRINK_CATEGORIES);
    const flavors = getVocabulary("flavors", category);
    const isFlight = random() < 0.08;
    const tastedOn = addCalendarDays(
      today,
      -1 - pickInteger(Math.min(MAX_AGE_DAYS, entryCount * 3)),
    );
    const timestamp = new Date(
      `${tastedOn}T18:${10 + pickInteger(50)}`,
    ).toISOString();
    const isBlind = random() < 0.15;

    return {
      id,
      category: isFlight ? "flight" : category,
      flightCategory: isFlight ? pickOptional(0.8, category) : null,
      ...(isFlight
        ? {
            ...EMPTY_DRINK,
            name: `${pickItem(sampleWords.styles[category])} flight`,
          }
        : createDrink(category, flavors)),
      flavors: pickItems(flavors, 6),
      tags: pickItems(getVocabulary("tags", category), 4),
      occasion: pickOptional(0.5, pickItem(sampleWords.occasions)),
      location: pickOptional(0.5, pickItem(sampleWords.locations)),
      notes: createNotes(flavors, random() < 0.05 ? 40 : 6),
      tastedOn,
      bottleId: null,
      isExample: false,
      createdAt: timestamp,
      updatedAt: timestamp,
      flightItems: Array.from(
        { length: isFlight ? 2 + pickInteger(6) : 0 },
        (_, index) => ({
          id: createId(),
          entryId: id,
          position: index + 1,
          ...createDrink(category, flavors),
          ...(isBlind && { name: getGlassName(index + 1) }),
          note: createNotes(flavors, 2),
        }),
      ),
    };
  }

  return Array.from({ length: entryCount }, createEntry);
}
