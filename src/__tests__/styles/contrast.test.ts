import { getScoreColors } from "@/styles/score-colors";
import { THEMES } from "@/styles/themes";

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = Number.parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))("%s theme", (_name, { colors }) => {
  const surfaces = [
    colors.background,
    colors.surface,
    colors.surfaceVariant,
    colors.elevation.level3,
  ];

  it.each([
    ["onSurface", 4.5],
    ["onSurfaceVariant", 4.5],
    ["placeholder", 4.5],
    ["primary", 4.5],
    ["error", 4.5],
    ["outline", 3],
  ])("shows %s at %s:1 on every surface", (role, minRatio) => {
    for (const surface of surfaces)
      expect(getContrastRatio(colors[role], surface)).toBeGreaterThanOrEqual(
        minRatio,
      );
  });

  it.each([
    ["onPrimary", "primary"],
    ["onError", "error"],
    ["onSecondaryContainer", "secondaryContainer"],
    ["onSurfaceVariant", "primaryContainer"],
    ["inverseOnSurface", "inverseSurface"],
    ["inversePrimary", "inverseSurface"],
    ["onHighlight", "highlight"],
  ])("shows %s on %s at 4.5:1", (textRole, fillRole) => {
    expect(
      getContrastRatio(colors[textRole], colors[fillRole]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it("shows every score's numeral at 4.5:1 and its bar at 3:1", () => {
    for (let score = 0; score <= 10; score += 0.5) {
      const { fill, text } = getScoreColors(colors, score);
      expect(getContrastRatio(fill, text)).toBeGreaterThanOrEqual(4.5);
    }
    expect(
      getContrastRatio(colors.primary, colors.outlineVariant),
    ).toBeGreaterThanOrEqual(3);
  });

  it("makes each half point from 7 to 9 stand out more than the one below", () => {
    const ratios = [7, 7.5, 8, 8.5, 9].map((score) =>
      getContrastRatio(getScoreColors(colors, score).fill, colors.surface),
    );
    for (const [index, ratio] of ratios.slice(1).entries())
      expect(ratio / ratios[index]).toBeGreaterThan(1.3);
  });
});

it("separates cards from the background in the dark theme", () => {
  const { surface, background } = THEMES.dark.colors;
  expect(getContrastRatio(surface, background)).toBeGreaterThan(1.2);
});
