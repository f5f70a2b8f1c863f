import { getInitials } from "./avatar";

test.each([
  ["Michael Wilson", "MW"],
  ["Marvin Harrison Jr.", "MH"],
  ["Kenneth Walker III", "KW"],
  ["Marquez Valdes-Scantling", "MV"],
  ["Receivers", "R"],
  ["", ""],
])("the initials of %p are %p", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
