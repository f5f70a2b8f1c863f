import { failRequests, getVisibleText, setOffline, stallRequests } from "../support/app";
import { submitQuestion } from "../support/ask";
import { expect, test } from "../support/fixtures";

test("replies", async ({ page, capture }) => {
  await page.goto("/ask");
  await expect(page.getByRole("button", { name: /score more in domes/ })).toBeVisible();
  await capture("ask-examples");

  await submitQuestion(page, "Who wins Sunday?");
  await expect(getVisibleText(page, "We don’t predict games")).toBeVisible();
  await capture("ask-declined");

  await submitQuestion(page, "Montgomery-Vanderpool at home under a full moon");
  await expect(page.getByRole("heading", { name: "Ask this instead" })).toBeVisible();
  await capture("ask-suggestions");

  await submitQuestion(page, "Whitlock in domes");
  await expect(getVisibleText(page, "Which player do you mean?")).toBeVisible();
  await capture("ask-player-choice");

  await failRequests(page, "/ask");
  await submitQuestion(page, "Pemberton in domes");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await capture("ask-error");

  await stallRequests(page, "/ask");
  await submitQuestion(page, "Pemberton targets in domes");
  await expect(page.getByRole("button", { name: "Build my Scenario" })).toHaveAttribute(
    "aria-busy",
    "true",
  );
  await capture("ask-parsing");

  await page.getByRole("textbox", { name: "Your question" }).fill("Pemberton at home");
  await setOffline(page, true);
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await capture("ask-offline");
});

test("loading", async ({ page, capture }) => {
  await stallRequests(page, "/ask/examples");
  await page.goto("/ask");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("ask-loading");
});
