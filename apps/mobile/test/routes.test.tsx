import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildErrorBody, fakeApi } from "./fake-api";
import { SESSION_TOKEN } from "./fixtures/core";
import { getCurrentHref, renderApp } from "./render";

test("a signed-out user is sent to Sign-in", async () => {
  await renderApp("/", { plan: null });

  expect(getCurrentHref()).toBe("/sign-in");
});

test("signing in leads to Home", async () => {
  fakeApi.onPost("/auth/code").reply(200, { status: "sent", resendAfterSeconds: 30 });
  fakeApi.onPost("/auth/verify").reply(200, { token: SESSION_TOKEN });
  await renderApp("/sign-in", { plan: null });

  await fireEvent.changeText(screen.getByLabelText("E-mail"), "fan@example.com");
  await userEvent.press(screen.getByRole("button", { name: "Send me a code" }));
  await fireEvent.changeText(await screen.findByLabelText("Six-digit code"), "482913");

  expect(await screen.findByRole("button", { name: "New Scenario" })).toBeOnTheScreen();
});

test("a rejected token returns to Sign-in with an explanation", async () => {
  fakeApi.onGet("/usage").reply(401, buildErrorBody("unauthorized"));

  await renderApp("/");

  expect(await screen.findByText("Your sign-in has expired")).toBeOnTheScreen();
});

test("an unknown link offers the way to Home", async () => {
  await renderApp("/unknown");

  await userEvent.press(screen.getByRole("button", { name: "Go to Home" }));

  expect(getCurrentHref()).toBe("/");
});

test.each([
  ["Saved", "/saved"],
  ["Account", "/account"],
  ["New Scenario", "/scenario/new"],
  ["Ask in plain English", "/ask"],
  ["New Analysis", "/analyze/new"],
  ["How the numbers work", "/methods"],
])("the drawer's %s link opens %s", async (name, expectedHref) => {
  await renderApp("/");

  await userEvent.press(screen.getByRole("button", { name: "Open menu" }));
  await userEvent.press(screen.getByRole("link", { name }));

  expect(getCurrentHref()).toBe(expectedHref);
  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});
