import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildErrorBody, fakeApi } from "../../test/fake-api";
import { buildAccount, SESSION_TOKEN } from "../../test/fixtures/core";
import { advanceTime, renderScreen } from "../../test/render";
import { SignInScreen } from "./sign-in-screen";

const EMAIL = "fan@example.com";
const CODE = "482913";

beforeEach(() => {
  fakeApi.onPost("/auth/code").reply(200, { status: "sent", resendAfterSeconds: 45 });
  fakeApi
    .onPost("/auth/verify", { email: EMAIL, code: CODE })
    .replyOnce(200, { token: SESSION_TOKEN });
  fakeApi.onPost("/auth/verify").reply(401, buildErrorBody("invalid_code"));
});

async function submitEmail(email = EMAIL) {
  const { adapters } = await renderScreen(<SignInScreen />, { plan: null });
  await fireEvent.changeText(screen.getByLabelText("E-mail"), email);
  await userEvent.press(screen.getByRole("button", { name: "Send me a code" }));
  return adapters;
}

async function enterCode(code: string) {
  await fireEvent.changeText(await screen.findByLabelText("Six-digit code"), code);
}

async function resendCode() {
  await screen.findByLabelText("Six-digit code");
  await advanceTime(45_000);
  await userEvent.press(screen.getByRole("button", { name: "Send a new code" }));
  await screen.findByText("New code sent");
}

test("an invalid address shows an error and sends nothing", async () => {
  await submitEmail("fan@example");

  expect(
    await screen.findByText("Enter an e-mail address like you@example.com."),
  ).toBeOnTheScreen();
  expect(fakeApi.history.post).toHaveLength(0);
});

test("the address is trimmed and lower-cased", async () => {
  await submitEmail(" Fan@Example.com ");

  expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  expect(JSON.parse(fakeApi.history.post[0]?.data)).toEqual({ email: EMAIL });
});

test("an unreachable mail server offers to send again", async () => {
  fakeApi.onPost("/auth/code").reply(503, buildErrorBody("mail_unavailable"));

  await submitEmail();

  expect(await screen.findByText(/We couldn’t send your code/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send it again" })).toBeEnabled();
});

test("a code that was sent seconds ago can still be entered", async () => {
  fakeApi.onPost("/auth/code").reply(429, buildErrorBody("resend_too_soon"));

  await submitEmail();

  expect(await screen.findByRole("heading", { name: "Check your e-mail" })).toBeOnTheScreen();
});

test("the sixth digit signs in and stores the token", async () => {
  const { tokenStore } = await submitEmail();

  await enterCode("482 913");
  await advanceTime(0);

  expect(await tokenStore.getToken()).toBe(SESSION_TOKEN);
});

test("a wrong code shows an inline error", async () => {
  await submitEmail();

  await enterCode("000000");

  expect(await screen.findByText("That code is wrong or has expired.")).toBeOnTheScreen();
});

test("Try again finishes signing in after the single-use code was accepted", async () => {
  fakeApi.onGet("/account").networkError();
  const { tokenStore } = await submitEmail();
  await enterCode(CODE);
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  fakeApi.onGet("/account").reply(200, buildAccount());

  await userEvent.press(retryButton);
  await advanceTime(0);

  expect(await tokenStore.getToken()).toBe(SESSION_TOKEN);
});

test("resend is disabled for the interval that the server reports", async () => {
  await submitEmail();
  await screen.findByLabelText("Six-digit code");

  await advanceTime(10_000);

  expect(screen.getByRole("button", { name: "Send a new code in 35s" })).toBeDisabled();
});

test("the countdown of a code that was sent seconds ago follows Retry-After", async () => {
  fakeApi
    .onPost("/auth/code")
    .reply(429, buildErrorBody("resend_too_soon"), { "retry-after": "12" });

  await submitEmail();

  expect(await screen.findByRole("button", { name: "Send a new code in 12s" })).toBeDisabled();
});

test("resending restarts the countdown", async () => {
  await submitEmail();

  await resendCode();

  expect(screen.getByRole("button", { name: "Send a new code in 45s" })).toBeDisabled();
});

test("resending clears the wrong code", async () => {
  await submitEmail();
  await enterCode("000000");

  await resendCode();

  expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
});

test("going back keeps the typed address", async () => {
  await submitEmail();

  await userEvent.press(await screen.findByRole("button", { name: "Use a different e-mail" }));

  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
});
