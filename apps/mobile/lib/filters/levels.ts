import type { CatalogCategoricalField, CatalogLevel } from "@signal-caller/api-client/schema";

import { type CatalogField, type FieldValue, isPlayerSpecificField } from "./catalog";

/** A field with more levels shows its first ones as chips and the rest in a searchable list. */
export const MAX_CHIP_COUNT = 7;
const LEADING_CHIP_COUNT = 4;

export interface LevelOption {
  value: CatalogLevel["value"];
  label: string;
  /** Set when the option comes from one player's games. */
  gameCount?: number;
}

/** Whether the choices for `field` are narrowed to the levels that occur in a player's games. */
export function hasPlayerLevels(field: CatalogField): boolean {
  return (
    field.kind === "categorical" &&
    (isPlayerSpecificField(field) || field.levels.length > MAX_CHIP_COUNT)
  );
}

/** Appends selected levels that are not in the player's games, so that they can be deselected. */
export function appendSelectedLevels(
  options: LevelOption[],
  field: CatalogCategoricalField,
  values: FieldValue[],
): LevelOption[] {
  const missingOptions = field.levels
    .filter(({ value }) => values.includes(value) && !options.some((item) => item.value === value))
    .map(({ value, label }) => ({ value, label, gameCount: 0 }));
  return [...options, ...missingOptions];
}

/** Returns all of a short list, or the leading and the selected options of a long one. */
export function getChipOptions(options: LevelOption[], values: FieldValue[]): LevelOption[] {
  return options.length <= MAX_CHIP_COUNT
    ? options
    : options.filter(({ value }, index) => index < LEADING_CHIP_COUNT || values.includes(value));
}

export function toggleValue(values: FieldValue[], value: FieldValue): FieldValue[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}
