import { getUsage } from "@signal-caller/api-client/usage";
import { Text } from "@signal-caller/ui";
import { useQuery } from "@tanstack/react-query";
import { screen, userEvent } from "@testing-library/react-native";

import { buildErrorBody, fakeApi } from "../../test/fake-api";
import { buildUsage } from "../../test/fixtures/core";
import { renderScreen } from "../../test/render";
import { QueryBoundary } from "./query-boundary";

function PlanName() {
  const query = useQuery({ queryKey: ["usage"], queryFn: getUsage });
  return <QueryBoundary query={query}>{(usage) => <Text>{usage.plan}</Text>}</QueryBoundary>;
}

test("shows a skeleton while loading", async () => {
  fakeApi.onGet("/usage").reply(() => new Promise(() => undefined));
  await renderScreen(<PlanName />);

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("Try again loads the data after an error", async () => {
  fakeApi.onGet("/usage").reply(500, buildErrorBody("internal_error"));
  await renderScreen(<PlanName />);
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  fakeApi.onGet("/usage").reply(200, buildUsage({ plan: "elite" }));

  await userEvent.press(retryButton);

  expect(await screen.findByText("elite")).toBeOnTheScreen();
});

test("explains that the data needs a connection", async () => {
  await renderScreen(<PlanName />, { isOnline: false });

  expect(await screen.findByText("This will load when you’re back online.")).toBeOnTheScreen();
});
