import { failRequests, getVisibleText } from "../support/app";
import { expect, test } from "../support/fixtures";
import { enterCode, readSignInCode, submitEmail } from "../support/users";

test.describe("signed out", () => {
  test.use({ isSignedIn: false });

  test("address", async ({ page, capture }) => {
    await page.goto("/");
    await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
    await capture("sign-in-address");

    await submitEmail(page, "fan@example");
    await expect(getVisibleText(page, /Enter an e-mail address/)).toBeVisible();
    await capture("sign-in-invalid-address");

    await failRequests(page, "/auth/code", 503, "mail_unavailable");
    await submitEmail(page, "fan@example.com");
    await expect(page.getByRole("button", { name: "Send it again" })).toBeVisible();
    await capture("sign-in-mail-unavailable");
  });

  test("code", async ({ page, user, capture }) => {
    const sendTime = Date.now();
    await page.clock.setFixedTime(sendTime);
    await page.goto("/");
    await submitEmail(page, user.email);
    await expect(page.getByRole("button", { name: "Send a new code in 30s" })).toBeVisible();
    await capture("sign-in-code");

    const code = await readSignInCode(user.email);
    await enterCode(page, code === "482913" ? "000000" : "482913");
    await page.clock.setFixedTime(sendTime + 30_000);
    await expect(getVisibleText(page, "That code is wrong or has expired.")).toBeVisible();
    await expect(page.getByRole("button", { name: "Send a new code" })).toBeEnabled();
    await capture("sign-in-wrong-code");
  });
});

test("expired sign-in", async ({ page, capture }) => {
  await failRequests(page, "/usage", 401, "unauthorized");
  await page.goto("/");
  await expect(getVisibleText(page, "Your sign-in has expired")).toBeVisible();
  await capture("sign-in-expired");
});
