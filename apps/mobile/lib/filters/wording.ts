import type {
  CatalogCategoricalField,
  CatalogNumericField,
} from "@signal-caller/api-client/schema";
import { formatSigned } from "@signal-caller/ui";

import { type Bounds, parseBounds } from "./bounds";
import type { CatalogField, FieldValue } from "./catalog";
import { hasPlayerLevels } from "./levels";

const MAX_LISTED_LEVEL_COUNT = 3;

/** Optional help for the fields whose label does not say everything. */
export const FIELD_HINTS: Partial<Record<string, string>> = {
  tempF: "Indoor games are left out.",
  windMph: "Indoor games are left out.",
  primeTime: "Prime time kicks off at 7 pm Eastern or later.",
  scoreMargin: "Before the snap. Below zero, his team is trailing.",
  quarterback: "The quarterback who took the most snaps in the game.",
};

export function isCalendarField(field: CatalogNumericField): boolean {
  return field.group === "weeks";
}

export function formatBound(field: CatalogNumericField, bound: number): string {
  const isSigned = field.sliderRange[0] < 0 || bound < 0;
  const prefix = field.id === "week" ? "Week " : "";
  return `${prefix}${isSigned ? formatSigned(bound, 0) : bound}${field.suffix}`;
}

/** Returns "Any", "40°F or less", "Week 10 or later" or "5 to 9". */
export function formatBounds(field: CatalogNumericField, bounds: Bounds): string {
  const [minimum, maximum] = bounds.map((bound) => bound !== null && formatBound(field, bound));
  const isCalendar = isCalendarField(field);
  if (minimum && maximum) return minimum === maximum ? minimum : `${minimum} to ${maximum}`;
  if (minimum) return `${minimum} or ${isCalendar ? "later" : "more"}`;
  if (maximum) return `${maximum} or ${isCalendar ? "earlier" : "less"}`;
  return "Any";
}

/** Returns "Home", "3rd or 4th down" or "Bills and 3 more", in the field's natural order. */
export function formatLevels(field: CatalogCategoricalField, values: FieldValue[]): string {
  const labels = field.levels
    .filter(({ value }) => values.includes(value))
    .map(({ label }) => label);
  if (labels.length > MAX_LISTED_LEVEL_COUNT) {
    return `${labels[0]} and ${labels.length - 1} more`;
  }
  const repeatedNoun = ` ${field.label.toLowerCase()}`;
  const leadingLabels = labels.slice(0, -1).map((label) => label.replace(repeatedNoun, ""));
  return [leadingLabels.join(", "), labels.at(-1)].filter(Boolean).join(" or ");
}

/** Describes a filter so that it stands alone: "Home", "Wind: 15 mph or more". */
export function formatFilter(field: CatalogField, values: FieldValue[]): string {
  const isNumeric = field.kind === "numeric";
  const text = isNumeric ? formatBounds(field, parseBounds(values)) : formatLevels(field, values);
  const needsLabel = isNumeric ? !isCalendarField(field) : hasPlayerLevels(field);
  return needsLabel ? `${field.label}: ${text}` : text;
}
