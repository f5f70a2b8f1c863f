import { type APIRequestContext, expect, type Locator, type Page } from "@playwright/test";
import type {
  AnalysisSpec,
  SavedList,
  SavedSummary,
  ScenarioResult,
  ScenarioSpec,
} from "@signal-caller/api-client/schema";

const DEFAULT_SPEC = {
  stat: "fpPpr",
  seasons: [2024, 2026],
  filters: { items: [] },
} satisfies Partial<ScenarioSpec>;

function buildTeammateSpec(playerId: string, teammateId: string): ScenarioSpec {
  return { ...DEFAULT_SPEC, mode: "withWithout", playerId, teammateId };
}

/** Questions about the sample dataset, by their default title. */
const SCENARIO_SPECS = {
  "Thornbury without Kingsley": buildTeammateSpec("99-0000106", "99-0000105"),
  "Okonkwo without Fairbanks": buildTeammateSpec("99-0000404", "99-0000403"),
  "Merriweather without Ashgrove": buildTeammateSpec("99-0000305", "99-0000306"),
  "Whitlock without Blackwood": buildTeammateSpec("99-0000205", "99-0000805"),
};

type ScenarioTitle = keyof typeof SCENARIO_SPECS;

export const ANALYSIS_TITLE = "Okonkwo carries by quarter";

const ANALYSIS_SPEC: AnalysisSpec = {
  subject: "99-0000404",
  response: "rushAtt",
  predictors: [{ field: "quarter", kind: "categorical" }],
  model: "linear",
  reg: "none",
  filters: { items: [] },
};

async function postJson<Body>(api: APIRequestContext, path: string, data: object): Promise<Body> {
  const response = await api.post(path, { data, failOnStatusCode: true });
  return response.json();
}

export async function saveScenario(api: APIRequestContext, title: ScenarioTitle): Promise<void> {
  const spec = SCENARIO_SPECS[title];
  const result = await postJson(api, "/scenario/run", spec);
  await postJson(api, "/saved", { type: "scenario", spec, result });
}

/** Saves a Scenario with the result that it had at the end of 2024. */
export async function saveOutdatedScenario(
  api: APIRequestContext,
  title: ScenarioTitle,
): Promise<void> {
  const spec = SCENARIO_SPECS[title];
  const earlierSpec = { ...spec, seasons: [2024, 2024] };
  const result = await postJson<ScenarioResult>(api, "/scenario/run", earlierSpec);
  const label = "Data through 2024 Week 18";
  const freshness = { ...result.freshness, season: 2024, week: 18, label };
  await postJson(api, "/saved", { type: "scenario", spec, result: { ...result, freshness } });
}

export async function saveAnalysis(api: APIRequestContext): Promise<void> {
  const response = await api.post("/analyze/run", { data: ANALYSIS_SPEC, failOnStatusCode: true });
  const doneEventData = (await response.text()).split("data: ").at(-1);
  const result = JSON.parse(String(doneEventData));
  await postJson(api, "/saved", { type: "analysis", spec: ANALYSIS_SPEC, result });
}

export async function fetchSavedItems(api: APIRequestContext): Promise<SavedSummary[]> {
  const list: SavedList = await (await api.get("/saved", { failOnStatusCode: true })).json();
  return list.items;
}

/** Ends Elite on January 8, 2027, which makes April 8 the deletion date. */
export async function downgradeUser(api: APIRequestContext): Promise<void> {
  const data = { plan: "free", downgradedAt: "2027-01-08T17:00:00Z" };
  await api.put("/dev/plan", { data, failOnStatusCode: true });
}

export function getSavedRow(page: Page, title: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${title}, `) });
}

export async function openSavedItem(page: Page, title: string): Promise<void> {
  await getSavedRow(page, title).click();
  await expect(page.getByRole("button", { name: "Edit and rerun" })).toBeVisible();
}
