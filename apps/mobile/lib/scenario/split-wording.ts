import type { CatalogNumericField } from "@signal-caller/api-client/schema";

import { type Bounds, parseBounds } from "../filters/bounds";
import { type CatalogField, type FieldValue, SCORE_MARGIN_FIELD_ID } from "../filters/catalog";
import { formatBound, formatBounds, formatLevels, isCalendarField } from "../filters/wording";
import type { RangeOperator } from "./range-split";
import { getRemainingLevels } from "./split";

/** Returns the label of each operator that leaves one end open. */
export function getOperatorLabels(
  field: CatalogNumericField,
): Record<Exclude<RangeOperator, "between">, string> {
  if (field.id === SCORE_MARGIN_FIELD_ID) {
    return { atMost: "Or worse", atLeast: "Or better" };
  }
  return isCalendarField(field)
    ? { atMost: "Up to", atLeast: "From" }
    : { atMost: "At most", atLeast: "At least" };
}

function formatComplement(field: CatalogNumericField, [minimum, maximum]: Bounds): string {
  if (field.id === SCORE_MARGIN_FIELD_ID) {
    return "other scores";
  }
  const isCalendar = isCalendarField(field);
  if (minimum === null && maximum !== null) {
    return `${isCalendar ? "after" : "over"} ${formatBound(field, maximum)}`;
  }
  if (maximum === null && minimum !== null) {
    return `${isCalendar ? "before" : "under"} ${formatBound(field, minimum)}`;
  }
  return "the rest";
}

/** Names both sides: "Home vs Away", "40°F or less vs over 40°F". */
export function formatSplit(field: CatalogField, values: FieldValue[]): string {
  if (field.kind === "numeric") {
    const bounds = parseBounds(values);
    return `${formatBounds(field, bounds)} vs ${formatComplement(field, bounds)}`;
  }
  const [remainingLevel, ...otherLevels] = getRemainingLevels(field, values);
  const complement = remainingLevel && otherLevels.length === 0 ? remainingLevel.label : "the rest";
  return `${formatLevels(field, values) || "Your pick"} vs ${complement}`;
}
