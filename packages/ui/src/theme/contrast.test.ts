import { getContrast } from "color2k";

import { type ColorName, COLORS } from "./colors";
import { getTeamBackground } from "./team-color";

const WCAG_AA_RATIO = 4.5;

const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
  ["text", ["background", "card", "raised", "accentTint", "warningTint", "errorTint"]],
  ["muted", ["background", "card", "raised", "accentTint", "warningTint"]],
  ["accent", ["background", "card", "raised", "accentTint", "warningTint"]],
  ["sideA", ["background", "card"]],
  ["sideB", ["background", "card"]],
  ["warning", ["background", "card", "warningTint"]],
  ["error", ["background", "card", "errorTint"]],
  ["onAccent", ["accent"]],
  ["onBrand", ["brand"]],
  ["onTeam", ["turf"]],
  ["onGold", ["gold"]],
];

const COLOR_PAIRS = TEXT_BACKGROUNDS.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => ({ text, background })),
);

describe.each(["light", "dark"] as const)("%s theme", (scheme) => {
  test.each(COLOR_PAIRS)("$text is legible on $background", ({ text, background }) => {
    expect(getContrast(COLORS[scheme][text], COLORS[scheme][background])).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });
});

test.each(["#ffb612", "#d3bc8d", "#fb4f14", "#ffffff"])(
  "the light team color %s is darkened for white text",
  (teamColor) => {
    expect(getContrast(getTeamBackground(teamColor), "#ffffff")).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  },
);

test("a dark team color is unchanged", () => {
  expect(getTeamBackground("#97233f")).toBe("#97233f");
});

test.each([null, "", "not a color"])(
  "the invalid team color %p gives the turf color",
  (teamColor) => {
    expect(getTeamBackground(teamColor)).toBe(COLORS.dark.turf);
  },
);
