import { getVisibleText } from "./support/app";
import { submitQuestion } from "./support/ask";
import { expect, test } from "./support/fixtures";
import { getRunButton } from "./support/scenario-builder";
import { editScenario, runScenario } from "./support/scenario-result";

test("acceptance check 7: a prediction is declined with a reason and consumes no run", async ({
  page,
  api,
}) => {
  await page.goto("/ask");

  await submitQuestion(page, "Who wins Sunday?");

  await expect(page.getByRole("alert")).toContainText("We don’t predict games");
  expect(await (await api.get("/usage")).json()).toMatchObject({ scenario: { remaining: 5 } });
});

test("acceptance check 8: a dome question opens a prefilled split for review", async ({
  page,
  api,
}) => {
  const question = "Does Xavier Pemberton score more in domes?";
  await page.goto("/ask");

  await submitQuestion(page, question);

  await expect(page.getByRole("button", { name: /^Player: Xavier Pemberton/ })).toBeVisible();
  await expect(getVisibleText(page, question)).toBeVisible();
  await expect(page.getByRole("radio", { name: "Split", exact: true })).toBeChecked();
  await expect(
    page.getByRole("button", { name: /^Split: Dome or outdoor, Dome vs/ }),
  ).toBeVisible();
  await expect(getRunButton(page)).toBeEnabled();
  expect(await (await api.get("/usage")).json()).toMatchObject({ scenario: { remaining: 5 } });
});

test("a shared surname lets the user choose the player", async ({ page }) => {
  await page.goto("/ask");
  await submitQuestion(page, "Whitlock at home");
  await expect(page.getByRole("button", { name: /^Andre Whitlock, WR/ })).toBeVisible();

  await page.getByRole("button", { name: /^Elijah Whitlock, RB/ }).click();

  await expect(page.getByRole("button", { name: /^Player: Elijah Whitlock/ })).toBeVisible();
});

test("a Free user removes the question's locked filter and runs", async ({ page }) => {
  await page.goto("/ask");
  await submitQuestion(page, "Okonkwo without Fairbanks when it's windy");
  await expect(getRunButton(page)).toBeDisabled();

  await page.getByRole("button", { name: /^Remove locked filter: Wind/ }).click();
  await getRunButton(page).click();

  await expect(getVisibleText(page, "Clear effect")).toBeVisible();
});

test("Edit and rerun returns to the builder with the question", async ({ page }) => {
  const question = "Okonkwo targets without Fairbanks";
  await page.goto("/ask");
  await submitQuestion(page, question);
  await runScenario(page);

  await editScenario(page);

  await expect(getVisibleText(page, question)).toBeVisible();
});

test("an example on Home opens a Scenario that is ready to run", async ({ page }) => {
  await page.goto("/");

  await page.getByRole("button", { name: /score more in domes\?$/ }).click();

  await expect(page.getByRole("button", { name: /^Split: Dome or outdoor/ })).toBeVisible();
  await expect(getRunButton(page)).toBeEnabled();
});
