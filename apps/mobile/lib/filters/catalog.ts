import type {
  Catalog,
  CatalogStat,
  FilterItem,
  PlayerSummary,
} from "@signal-caller/api-client/schema";

export type CatalogField = Catalog["fields"][number];
export type FieldGroupId = CatalogField["group"];
export type Position = PlayerSummary["position"];
/** A level, a bound of a range, or null for an open end. */
export type FieldValue = FilterItem["values"][number];

export interface FieldGroup {
  id: FieldGroupId;
  label: string;
  fields: CatalogField[];
}

export const SCORE_MARGIN_FIELD_ID = "scoreMargin";
export const SEASON_FIELD_ID = "season";

export function findField(catalog: Catalog, fieldId: string): CatalogField | undefined {
  return catalog.fields.find((field) => field.id === fieldId);
}

export function findStat(catalog: Catalog, statId: string): CatalogStat | undefined {
  return catalog.stats.find((stat) => stat.id === statId);
}

/** Returns the stats that fit `position`, or all of them if it is null. */
export function getPositionStats(catalog: Catalog, position: Position | null): CatalogStat[] {
  return catalog.stats.filter((stat) => position === null || stat.positions.includes(position));
}

/** Returns the ids of the stats that fans read first for `position`, most important first. */
export function getMainStatIds(catalog: Catalog, position: Position | null): string[] {
  return catalog.positions.find(({ id }) => id === position)?.mainStatIds ?? [];
}

/** False only for the field of a stat that `position` does not record. */
export function isFieldForPosition(
  catalog: Catalog,
  field: CatalogField,
  position: Position | null,
): boolean {
  return (
    field.group !== "stats" || getPositionStats(catalog, position).some(({ id }) => id === field.id)
  );
}

/** Whether a value of `field` is chosen for one player and does not carry over to another. */
export function isPlayerSpecificField(field: CatalogField): boolean {
  return field.group === "team" || field.id === SEASON_FIELD_ID;
}

/** Groups `fields` in the catalog's order, omitting empty groups. */
export function groupFields(catalog: Catalog, fields: CatalogField[]): FieldGroup[] {
  return catalog.fieldGroups
    .map(({ id, label }) => ({ id, label, fields: fields.filter(({ group }) => group === id) }))
    .filter((group) => group.fields.length > 0);
}

/** Returns the user-facing reason that a game-only stat excludes a play-level `field`, or null. */
export function getGranularityConflict(
  catalog: Catalog,
  statId: string,
  field: CatalogField,
): string | null {
  const stat = findStat(catalog, statId);
  return stat?.granularity === "game" && field.granularity === "play"
    ? `We only have ${stat.label.toLowerCase()} for whole games`
    : null;
}
