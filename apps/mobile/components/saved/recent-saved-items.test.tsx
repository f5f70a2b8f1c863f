import { screen } from "@testing-library/react-native";

import { serveSavedItems } from "../../test/fake-saved-api";
import { buildSavedScenario } from "../../test/fixtures/saved";
import { renderScreen } from "../../test/render";
import { RecentSavedItems } from "./recent-saved-items";

test("lists the five items that were opened last", async () => {
  serveSavedItems(
    ["1", "2", "3", "4", "5", "6"].map((day) =>
      buildSavedScenario({ id: day, title: day, lastOpenedAt: `2026-10-0${day}` }),
    ),
  );

  await renderScreen(<RecentSavedItems />, { plan: "elite" });

  const titles = await screen.findAllByText(/^\d$/);
  expect(titles.flatMap(({ children }) => children)).toEqual(["6", "5", "4", "3", "2"]);
});
