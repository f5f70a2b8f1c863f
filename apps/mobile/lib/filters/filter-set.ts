import type { Catalog, FilterItem, FilterSet } from "@signal-caller/api-client/schema";

import {
  type CatalogField,
  type FieldValue,
  findField,
  isFieldForPosition,
  isPlayerSpecificField,
  type Position,
} from "./catalog";

export const MAX_FILTER_COUNT = 30;
export const EMPTY_FILTERS: FilterSet = { items: [] };

/** Returns the levels of a categorical filter, or `[min, max]` of a numeric one. */
export function getItemValues(item: FilterItem, field: CatalogField): FieldValue[] {
  const isSingleNumber = field.kind === "numeric" && item.op === "eq";
  return isSingleNumber ? [...item.values, ...item.values] : item.values;
}

/** Returns the values of the filter on `field`, or an empty list if there is none. */
export function getFilterValues(filters: FilterSet, field: CatalogField): FieldValue[] {
  const item = filters.items.find((candidate) => candidate.field === field.id);
  return item ? getItemValues(item, field) : [];
}

/** Replaces the filter on `field`. No levels, or two open ends, remove it. */
export function setFilterValues(
  filters: FilterSet,
  field: CatalogField,
  values: FieldValue[],
): FilterSet {
  const otherItems = filters.items.filter((item) => item.field !== field.id);
  if (values.every((value) => value === null)) {
    return { items: otherItems };
  }
  const op = field.kind === "numeric" ? "between" : "in";
  return { items: [...otherItems, { field: field.id, op, values }] };
}

export function getFilteredFields(catalog: Catalog, filters: FilterSet): CatalogField[] {
  return filters.items.flatMap((item) => findField(catalog, item.field) ?? []);
}

/** Returns the first filtered field that the user's plan does not include. */
export function findLockedField(
  catalog: Catalog,
  filters: FilterSet,
  isElite: boolean,
): CatalogField | undefined {
  return getFilteredFields(catalog, filters).find((field) => field.isElite && !isElite);
}

/** Whether a condition on the field still applies after a change to a subject of `position`. */
export function isTransferableField(
  catalog: Catalog,
  fieldId: string,
  position: Position,
): boolean {
  const field = findField(catalog, fieldId);
  return (
    field !== undefined &&
    !isPlayerSpecificField(field) &&
    isFieldForPosition(catalog, field, position)
  );
}

/** Returns the filters that still apply after a change to a subject of `position`. */
export function getTransferableFilters(
  catalog: Catalog,
  filters: FilterSet,
  position: Position,
): FilterSet {
  return {
    items: filters.items.filter((item) => isTransferableField(catalog, item.field, position)),
  };
}
