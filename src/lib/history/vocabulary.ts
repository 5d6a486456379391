import { DRINK_CATEGORIES, type DrinkCategory } from "@/lib/categories";
import type { WordField } from "@/lib/word-list";

// Each list starts with its ten most useful words, which show without "More".
const WORDS: Record<WordField, Record<DrinkCategory, string>> = {
  flavors: {
    wine: `cherry, blackberry, citrus, apple, oak, vanilla, pepper, floral, earthy, mineral,
      plum, raspberry, strawberry, blackcurrant, fig, lemon, lime, grapefruit, pear, peach,
      apricot, pineapple, gooseberry, violet, rose, honey, butter, brioche, almond, cedar,
      tobacco, leather, chocolate, licorice, clove, mushroom, forest floor, cut grass, slate, petrol`,
    spirit: `vanilla, caramel, oak, smoke, honey, dried fruit, citrus, pepper, cinnamon, peat,
      toffee, butterscotch, molasses, maple, chocolate, coffee, almond, walnut, coconut, banana,
      apple, pear, cherry, raisin, orange peel, malt, rye spice, nutmeg, clove, ginger,
      anise, juniper, mint, agave, floral, grassy, brine, iodine, leather, tobacco`,
    beer: `citrus, pine, tropical, caramel, biscuit, coffee, chocolate, floral, bitter, tart,
      grapefruit, orange, lemon, mango, passion fruit, peach, cherry, raisin, banana, clove,
      pepper, coriander, resin, grassy, herbal, dank, bread, cracker, toast, honey,
      toffee, molasses, nutty, roasted, smoke, vanilla, oak, funk, hay, salt`,
    cocktail: `citrus, bitter, sweet, sour, herbal, smoke, mint, ginger, spicy, fruity,
      lime, lemon, grapefruit, orange peel, pineapple, passion fruit, coconut, cherry, raspberry, apple,
      peach, cucumber, basil, rosemary, juniper, anise, elderflower, floral, honey, caramel,
      vanilla, almond, coffee, chocolate, cinnamon, chili, salt, savory, creamy, dry`,
  },
  tags: {
    wine: `red, white, rosé, sparkling, with food, dry, off-dry, dessert, fortified, orange,
      natural, organic, old vines, light-bodied, full-bodied, tannic, crisp, oaked, unoaked, decanted,
      needs time, drink now, past its peak, corked, by the glass, magnum`,
    spirit: `neat, on ice, with water, whisky, smoky, bourbon, rye, single malt, blend, rum,
      gin, tequila, mezcal, brandy, vodka, liqueur, amaro, cask strength, single cask, sherry cask,
      peated, unaged, smooth, fiery, sipper, mixer`,
    beer: `draft, can, bottle, ipa, lager, pilsner, pale ale, stout, porter, wheat,
      sour, saison, belgian, amber, barleywine, cask, nitro, hazy, hoppy, malty,
      crisp, session, imperial, barrel-aged, homebrew, alcohol-free`,
    cocktail: `classic, stirred, shaken, homemade, refreshing, signature, highball, sour, spritz, tiki,
      frozen, hot, clarified, spirit-forward, low-proof, alcohol-free, aperitif, digestif, brunch, up,
      on the rocks, egg white, smoky, balanced, too sweet, get the recipe`,
  },
};

const LEADING_TAGS = "favorite, have again, good value, not for me";
const TRAILING_TAGS =
  "everyday, special occasion, gift, blind, first try, travel, summer, winter, rare, revisit";

export function splitWordList(list: string): string[] {
  return list.split(/,\s+/);
}

function listWords(field: WordField, category: DrinkCategory): string[] {
  const lists =
    field === "tags"
      ? [LEADING_TAGS, WORDS.tags[category], TRAILING_TAGS]
      : [WORDS.flavors[category]];
  return lists.flatMap(splitWordList);
}

/** The bundled words for a category; an unknown category interleaves all four. */
export function getVocabulary(
  field: WordField,
  category: DrinkCategory | null,
): string[] {
  if (category) return listWords(field, category);
  const rankedWords = DRINK_CATEGORIES.flatMap((drinkCategory) =>
    listWords(field, drinkCategory).map((word, rank) => ({ word, rank })),
  ).sort((left, right) => left.rank - right.rank);
  return [...new Set(rankedWords.map(({ word }) => word))];
}
