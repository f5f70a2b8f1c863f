import type { Page } from "@playwright/test";

export async function submitQuestion(page: Page, question: string): Promise<void> {
  await page.getByRole("textbox", { name: "Your question" }).fill(question);
  await page.getByRole("button", { name: "Build my Scenario" }).click();
}
