import { screen } from "@testing-library/react-native";

import { renderWithTheme } from "../../test/render";
import { ScatterPlot } from "./scatter-plot";

test.each([
  { name: "no points", points: [] },
  {
    name: "one fitted value",
    points: [
      { x: 4.2, y: 1 },
      { x: 4.2, y: 9 },
    ],
  },
])("a scatter plot with $name has finite coordinates", async ({ points }) => {
  await renderWithTheme(
    <ScatterPlot points={points} referenceLine="identity" summary="Fitted vs actual" />,
  );

  expect(screen.getByRole("img", { name: "Fitted vs actual" })).toBeOnTheScreen();
  expect(
    JSON.stringify(screen.toJSON(), (_, value) => (Number.isNaN(value) ? "NaN" : value)),
  ).not.toContain("NaN");
});
