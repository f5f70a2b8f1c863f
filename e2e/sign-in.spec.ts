import { randomUUID } from "node:crypto";

import { failRequests, getVisibleText, setOffline } from "./support/app";
import { expect, test } from "./support/fixtures";
import { enterCode, readSignInCode, signIn, submitEmail } from "./support/users";

test.describe("signed out", () => {
  test.use({ isSignedIn: false });

  test("a new user signs in with the mailed code and stays signed in", async ({ page }) => {
    await page.goto("/");
    await signIn(page, `${randomUUID()}@example.com`);

    await page.reload();

    await expect(getVisibleText(page, "Free")).toBeVisible();
    await expect(getVisibleText(page, "5/5")).toHaveCount(2);
  });

  test("typing the right code replaces a wrong one and signs in", async ({ page, user }) => {
    await page.goto("/");
    await submitEmail(page, user.email);
    const code = await readSignInCode(user.email);

    await enterCode(page, code === "000000" ? "111111" : "000000");
    await expect(getVisibleText(page, "That code is wrong or has expired.")).toBeVisible();
    await page.keyboard.type(code);

    await expect(page.getByRole("button", { name: "New Scenario" })).toBeVisible();
  });

  test("a link to a protected screen opens Sign-in", async ({ page }) => {
    await page.goto("/scenario/new");

    await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
  });
});

test.describe("signed in", () => {
  test.use({ plan: "elite" });

  test("an offline cold start keeps the user signed in with their plan", async ({ page }) => {
    await page.goto("/");
    await expect(getVisibleText(page, "100/100")).toBeVisible();

    await setOffline(page, true);
    await page.goto("/");

    await expect(getVisibleText(page, "Offline")).toBeVisible();
    await expect(getVisibleText(page, "Elite")).toBeVisible();
  });

  test("the run counts load when the connection returns", async ({ page }) => {
    await setOffline(page, true);
    await page.goto("/");
    await expect(getVisibleText(page, "Offline")).toBeVisible();

    await setOffline(page, false);

    await expect(getVisibleText(page, "100/100")).toBeVisible();
  });

  test("a rejected token returns to Sign-in", async ({ page }) => {
    await failRequests(page, "/usage", 401, "unauthorized");

    await page.goto("/");

    await expect(getVisibleText(page, "Your sign-in has expired")).toBeVisible();
  });
});
