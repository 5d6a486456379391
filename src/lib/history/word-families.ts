import { groupBy } from "es-toolkit/array";
import type { WordField } from "@/lib/word-list";
import { splitWordList } from "./vocabulary";

const OWN_FAMILY = "Your words";
const MAX_OWN_WORD_COUNT = 100;

const FAMILIES: Record<WordField, Record<string, string>> = {
  flavors: {
    Fruit: `cherry, blackberry, apple, plum, raspberry, strawberry, blackcurrant, fig, pear, peach, apricot,
      pineapple, gooseberry, dried fruit, coconut, banana, raisin, tropical, mango, passion fruit, fruity`,
    Citrus: "citrus, lemon, lime, grapefruit, orange peel, orange",
    "Flowers and herbs": `floral, violet, rose, cut grass, juniper, mint, agave, grassy, pine, resin, herbal,
      dank, hay, cucumber, basil, rosemary, elderflower`,
    Spice:
      "pepper, licorice, clove, cinnamon, rye spice, nutmeg, ginger, anise, coriander, spicy, chili",
    "Oak and smoke": "oak, vanilla, cedar, tobacco, smoke, peat",
    "Sweet and creamy":
      "honey, butter, caramel, toffee, butterscotch, molasses, maple, sweet, creamy",
    "Grain, nuts and roast":
      "brioche, almond, chocolate, coffee, walnut, malt, biscuit, bread, cracker, toast, nutty, roasted",
    "Earth and sea":
      "earthy, mineral, leather, mushroom, forest floor, slate, petrol, brine, iodine, funk, salt",
    "Sharp and savory": "bitter, tart, sour, savory, dry",
  },
  tags: {
    Verdict: `favorite, have again, good value, not for me, revisit, needs time, drink now, past its peak,
      corked, too sweet, get the recipe`,
    Style: `red, white, rosé, sparkling, dessert, fortified, orange, whisky, bourbon, rye, single malt, blend,
      rum, gin, tequila, mezcal, brandy, vodka, liqueur, amaro, ipa, lager, pilsner, pale ale, stout, porter,
      wheat, sour, saison, belgian, amber, barleywine, classic, signature, highball, spritz, tiki`,
    Character: `dry, off-dry, light-bodied, full-bodied, tannic, crisp, smoky, peated, smooth, fiery, hazy, hoppy,
      malty, session, imperial, alcohol-free, refreshing, spirit-forward, low-proof, balanced`,
    "How it was made": `natural, organic, old vines, oaked, unoaked, cask strength, single cask, sherry cask, unaged,
      barrel-aged, homebrew, stirred, shaken, homemade, clarified, egg white`,
    "How it was served": `with food, decanted, by the glass, magnum, neat, on ice, with water, sipper, mixer, draft,
      can, bottle, cask, nitro, frozen, hot, up, on the rocks`,
    Moment:
      "everyday, special occasion, gift, blind, first try, travel, summer, winter, rare, aperitif, digestif, brunch",
  },
};

/** The non-empty families of words. Words outside the bundled vocabulary come first. */
export function groupByFamily(
  field: WordField,
  words: string[],
): { name: string; words: string[] }[] {
  const familyByWord = new Map(
    Object.entries(FAMILIES[field]).flatMap(([name, list]) =>
      splitWordList(list).map((word) => [word, name]),
    ),
  );
  const wordsByFamily = groupBy(
    words,
    (word) => familyByWord.get(word) ?? OWN_FAMILY,
  );
  return [OWN_FAMILY, ...Object.keys(FAMILIES[field])]
    .map((name) => ({
      name,
      words: wordsByFamily[name]?.slice(0, MAX_OWN_WORD_COUNT) ?? [],
    }))
    .filter((family) => family.words.length > 0);
}
