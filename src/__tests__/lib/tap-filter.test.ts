import { createTapFilter } from "@/lib/tap-filter";

function tapAt(filter, timeMs, x = 0, repeatKey = undefined) {
  filter.startTouch({ timeMs, x, y: 0 });
  return filter.acceptTap(repeatKey);
}

it.each([
  [349, 24, false],
  [350, 0, true],
  [10, 25, true],
])(
  "given a second tap after %i ms and %i dp away, accepts it: %s",
  (timeMs, x, expected) => {
    const filter = createTapFilter();

    expect([tapAt(filter, 0), tapAt(filter, timeMs, x)]).toEqual([
      true,
      expected,
    ]);
  },
);

it("measures from the last accepted tap, not from a dropped one or a scroll", () => {
  const filter = createTapFilter();
  expect([0, 200].map((timeMs) => tapAt(filter, timeMs))).toEqual([
    true,
    false,
  ]);
  filter.startTouch({ timeMs: 380, x: 0, y: 0 });

  expect(tapAt(filter, 400)).toBe(true);
});

it("accepts a repeat only on the control that received the first tap", () => {
  const filter = createTapFilter();

  expect(
    ["plus", "plus", "scale", undefined].map((repeatKey, index) =>
      tapAt(filter, index * 50, 0, repeatKey),
    ),
  ).toEqual([true, true, false, false]);
});

it("accepts every activation that has no touch", () => {
  const filter = createTapFilter();
  tapAt(filter, 0);
  tapAt(filter, 100);

  expect([filter.acceptTap(), filter.acceptTap()]).toEqual([true, true]);
});
