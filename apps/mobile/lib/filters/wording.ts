import type {
  CatalogCategoricalField,
  CatalogNumericField,
} from "@signal-caller/api-client/schema";
import { formatNumber } from "@signal-caller/ui";

import { type Bounds, parseBounds } from "./bounds";
import { type CatalogField, type FieldValue, SCORE_MARGIN_FIELD_ID } from "./catalog";
import { hasPlayerLevels } from "./levels";

const MAX_LISTED_LEVEL_COUNT = 3;

/** Optional help for the fields whose label does not say everything. */
export const FIELD_HINTS: Partial<Record<string, string>> = {
  tempF: "Using this leaves out indoor games.",
  windMph: "Using this leaves out indoor games.",
  primeTime: "Prime time kicks off at 7 pm Eastern or later.",
  scoreMargin: "His team’s lead before the snap.",
  quarterback: "Whoever took the most snaps in the game.",
};

export function isCalendarField(field: CatalogNumericField): boolean {
  return field.group === "weeks";
}

function formatLead(lead: number): string {
  if (lead === 0) return "tied";
  return lead > 0 ? `up ${lead}` : `down ${-lead}`;
}

export function formatBound(field: CatalogNumericField, bound: number): string {
  if (field.id === SCORE_MARGIN_FIELD_ID) return formatLead(bound);
  const prefix = field.id === "week" ? "Week " : "";
  return `${prefix}${bound < 0 ? formatNumber(bound, 0) : bound}${field.suffix}`;
}

/** Returns the words for the values below and above `bound`. */
function getComparatives(field: CatalogNumericField, bound: number): [string, string] {
  if (field.id === SCORE_MARGIN_FIELD_ID) {
    return [bound < 0 ? "more" : "worse", bound > 0 ? "more" : "better"];
  }
  return isCalendarField(field) ? ["earlier", "later"] : ["less", "more"];
}

function formatRange(field: CatalogNumericField, [minimum, maximum]: Bounds): string {
  const firstBound = minimum ?? maximum;
  if (firstBound === null) return "any";
  const text = formatBound(field, firstBound);
  const [below, above] = getComparatives(field, firstBound);
  if (minimum === null) return `${text} or ${below}`;
  if (maximum === null) return `${text} or ${above}`;
  return minimum === maximum ? text : `${text} to ${formatBound(field, maximum)}`;
}

/** Returns "Any", "40°F or less", "Week 10 or later", "Down 7 or more" or "5 to 9". */
export function formatBounds(field: CatalogNumericField, bounds: Bounds): string {
  const text = formatRange(field, bounds);
  return text.charAt(0).toUpperCase() + text.slice(1);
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
