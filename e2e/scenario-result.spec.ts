import { readFile } from "node:fs/promises";

import { expect, test } from "./support/fixtures";
import { editScenario, getResultCard, runWithWithout, tapLastDot } from "./support/scenario-result";

function readPngHeader(image: Buffer) {
  return {
    signature: image.toString("ascii", 1, 4),
    width: image.readUInt32BE(16),
    height: image.readUInt32BE(20),
  };
}

test.beforeEach(async ({ page }) => {
  await page.goto("/scenario/new");
});

test("acceptance check 3: three games on side A give Not enough data, with both counts", async ({
  page,
}) => {
  await runWithWithout(page, "Andre Whitlock", "Tariq Blackwood");

  await expect(getResultCard(page, "Difference").getByText("Not enough data")).toBeVisible();
  await expect(getResultCard(page, "With Blackwood").getByText(/^3 games$/)).toBeVisible();
  await expect(getResultCard(page, "Without Blackwood").getByText(/^5 games$/)).toBeVisible();
});

test("acceptance check 4: p = 0.4 gives Probably noise and a flat direction", async ({ page }) => {
  await runWithWithout(page, "Merriweather", "Jalen Ashgrove");

  const difference = getResultCard(page, "Difference");
  await expect(difference).toContainText("p = 0.397");
  await expect(difference.getByText("Probably noise")).toBeVisible();
  await expect(difference.getByRole("img", { name: "Direction: flat" })).toBeVisible();
});

test.describe("a result with a verdict", () => {
  test.beforeEach(async ({ page }) => {
    await runWithWithout(page, "Micah Thornbury", "Darius Kingsley Jr.");
  });

  test("names the game of a tapped dot", async ({ page }) => {
    const gameValues = await getResultCard(page, "Games: Without Kingsley")
      .getByText(/^\d+\.\d$/)
      .allTextContents();

    await tapLastDot(page);

    const selectedGame = getResultCard(page, "Selected game");
    await expect(selectedGame).toContainText(/2025 Week \d+/);
    await expect(selectedGame).toContainText(Math.max(...gameValues.map(Number)).toFixed(1));
  });

  test("is shared as a portrait PNG", async ({ page }) => {
    await page.getByRole("button", { name: "Share as image" }).click();
    const downloadPromise = page.waitForEvent("download");

    await page.getByRole("button", { name: "Share image" }).click();

    const download = await downloadPromise;
    const { signature, width, height } = readPngHeader(await readFile(await download.path()));
    expect(signature).toBe("PNG");
    expect(width).toBeGreaterThan(1000);
    expect(height).toBeGreaterThan(width);
  });

  test("returns to the filled builder on Edit and rerun", async ({ page }) => {
    await editScenario(page);

    await expect(page.getByRole("button", { name: /^Player: Micah Thornbury/ })).toBeVisible();
    await expect(page.getByRole("button", { name: /^Teammate: Darius Kingsley/ })).toBeVisible();
  });
});
