/** Each key names both a `ScenarioResult` field and the side's text tone. */
export const SIDE_KEYS = ["sideA", "sideB"] as const;

export type SideKey = (typeof SIDE_KEYS)[number];
