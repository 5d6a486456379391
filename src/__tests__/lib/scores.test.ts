import * as fc from "fast-check";
import {
  computeFlightScore,
  computeOverallScore,
  findHighestItems,
  formatScore,
  stepScore,
  UNSET_SCORES,
} from "@/lib/scores";
import { SCORE_ARBITRARIES } from "../helpers/factories";

function createScores(nose, palate = null, finish = null) {
  return { nose, palate, finish };
}

const scoresArbitrary = fc.record(SCORE_ARBITRARIES);

describe("computeOverallScore", () => {
  it.each([
    [createScores(8, 7.5), "7.8"],
    [createScores(0, 0, 0), "0.0"],
    [createScores(0, null, 10), "5.0"],
    [createScores(10, 10, 10), "10.0"],
    [UNSET_SCORES, "—"],
  ])("formats %j as %s", (scores, expected) => {
    expect(formatScore(computeOverallScore(scores))).toBe(expected);
  });
});

describe("computeFlightScore", () => {
  it("rounds the halves up that floating point rounds down", () => {
    const overall82 = createScores(8, 8, 8.5);
    expect(computeFlightScore([overall82, createScores(8.5)])).toBe(8.4);
    expect(computeFlightScore([createScores(3.5, 3.5, 4), overall82])).toBe(6);
  });

  it("is within half a tenth of the exact mean, with halves rounded up", () => {
    fc.assert(
      fc.property(fc.array(scoresArbitrary, { maxLength: 50 }), (items) => {
        const tenths = items
          .map(computeOverallScore)
          .filter((score) => score !== null)
          .map((score) => Math.round(score * 10));
        fc.pre(tenths.length > 0);
        const total = tenths.reduce((sum, value) => sum + value);
        const scaledError =
          2 *
          (Math.round(computeFlightScore(items) * 10) * tenths.length - total);
        expect(scaledError).toBeGreaterThan(-tenths.length);
        expect(scaledError).toBeLessThanOrEqual(tenths.length);
      }),
    );
  });

  it("ignores unscored items and item order", () => {
    fc.assert(
      fc.property(fc.array(scoresArbitrary), (items) => {
        expect(computeFlightScore([UNSET_SCORES, ...items.toReversed()])).toBe(
          computeFlightScore(items),
        );
      }),
    );
  });
});

describe("stepScore", () => {
  it.each([
    [null, 1, 5],
    [null, -1, 5],
    [0, -1, 0],
    [10, 1, 10],
    [7, 1, 7.5],
  ])("steps %s by %s to %s", (score, direction, expected) => {
    expect(stepScore(score, direction)).toBe(expected);
  });
});

describe("findHighestItems", () => {
  it("returns every tied item and no unscored item", () => {
    const items = [
      createScores(9),
      UNSET_SCORES,
      createScores(8, 10),
      createScores(2),
    ];
    expect(findHighestItems(items)).toEqual([items[0], items[2]]);
    expect(findHighestItems([UNSET_SCORES])).toEqual([]);
  });

  it("returns nothing without a lower score", () => {
    expect(
      findHighestItems([createScores(9), createScores(9), UNSET_SCORES]),
    ).toEqual([]);
  });
});
