import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../screenshots");
const FAILING_IMPACTS = new Set(["serious", "critical"]);
// axe would require decorative text in a control, such as an avatar's initials, in its name.
const HIDE_DECORATIONS_CSS = '[aria-label] [aria-hidden="true"] { visibility: hidden }';
// react-native-web removes the dialog role from a modal while another one covers it.
const COVERED_MODAL_SELECTOR = "[aria-modal]:not([role])";

export async function captureScreen(page: Page, name: string): Promise<void> {
  await saveSettledScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}.png`));
  expect.soft(await findViolations(page), `accessibility violations in ${name}`).toEqual([]);
}

/** Repeats the screenshot until two in a row are equal, which outlasts scripted animations. */
async function saveSettledScreenshot(page: Page, filePath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  async function hasSettled() {
    const image = await page.screenshot({ path: filePath, animations: "disabled" });
    const isUnchanged = previousImage?.equals(image);
    previousImage = image;
    return isUnchanged;
  }
  await expect
    .poll(hasSettled, { message: "the screen stops changing", intervals: [100] })
    .toBe(true);
}

async function findViolations(page: Page): Promise<string[]> {
  const style = await page.addStyleTag({ content: HIDE_DECORATIONS_CSS });
  // Legacy mode runs axe in the page itself; the default mode only adds cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    // This rule is about desktop keyboards; a phone scrolls by touch or screen reader.
    .disableRules("scrollable-region-focusable")
    .exclude(COVERED_MODAL_SELECTOR)
    .analyze();
  await style.evaluate((element: Element) => element.remove());
  return violations
    .filter(({ impact }) => impact && FAILING_IMPACTS.has(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}
