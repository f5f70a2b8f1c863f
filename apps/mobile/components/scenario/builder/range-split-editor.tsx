import type { CatalogNumericField } from "@signal-caller/api-client/schema";
import { RangeSlider, SegmentedControl, Slider, YStack } from "@signal-caller/ui";

import { type Bounds, extendRange, type NumberRange } from "../../../lib/filters/bounds";
import { formatBounds, isCalendarField } from "../../../lib/filters/wording";

type Comparison = "atMost" | "atLeast" | "between";

interface RangeSplitEditorProps {
  field: CatalogNumericField;
  sliderRange: NumberRange;
  bounds: Bounds;
  onChange: (bounds: Bounds) => void;
}

function getComparison([minimum, maximum]: Bounds): Comparison {
  if (minimum === null) return "atMost";
  return maximum === null ? "atLeast" : "between";
}

function createBounds(comparison: Comparison, threshold: number): Bounds {
  return [comparison === "atMost" ? null : threshold, comparison === "atLeast" ? null : threshold];
}

export function RangeSplitEditor({ field, sliderRange, bounds, onChange }: RangeSplitEditorProps) {
  const [min, max] = extendRange(sliderRange, bounds);
  const comparison = getComparison(bounds);
  const threshold = bounds[0] ?? bounds[1] ?? min;
  const isCalendar = isCalendarField(field);
  const sliderProps = { label: field.label, min, max, valueText: formatBounds(field, bounds) };

  return (
    <YStack gap="$md">
      <SegmentedControl<Comparison>
        label="Side to test"
        options={[
          { value: "atMost", label: isCalendar ? "Up to" : "At most" },
          { value: "atLeast", label: isCalendar ? "From" : "At least" },
          { value: "between", label: "Between" },
        ]}
        value={comparison}
        onChange={(nextComparison) => onChange(createBounds(nextComparison, threshold))}
      />
      {comparison === "between" ? (
        <RangeSlider {...sliderProps} value={[threshold, bounds[1] ?? max]} onChange={onChange} />
      ) : (
        <Slider
          {...sliderProps}
          value={threshold}
          onChange={(nextThreshold) => onChange(createBounds(comparison, nextThreshold))}
        />
      )}
    </YStack>
  );
}
