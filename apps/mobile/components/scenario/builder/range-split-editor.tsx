import type { CatalogNumericField } from "@signal-caller/api-client/schema";
import { RangeSlider, SegmentedControl, Slider, YStack } from "@signal-caller/ui";

import { type Bounds, extendRange, type NumberRange } from "../../../lib/filters/bounds";
import { formatBounds } from "../../../lib/filters/wording";
import {
  convertBounds,
  getRangeOperator,
  type RangeOperator,
} from "../../../lib/scenario/range-split";
import { getOperatorLabels } from "../../../lib/scenario/split-wording";

interface RangeSplitEditorProps {
  field: CatalogNumericField;
  sliderRange: NumberRange;
  bounds: Bounds;
  onChange: (bounds: Bounds) => void;
}

export function RangeSplitEditor({ field, sliderRange, bounds, onChange }: RangeSplitEditorProps) {
  const [min, max] = extendRange(sliderRange, bounds);
  const operator = getRangeOperator(bounds);
  const threshold = bounds[0] ?? bounds[1] ?? min;
  const operatorLabels = getOperatorLabels(field);
  const sliderProps = { label: field.label, min, max, valueText: formatBounds(field, bounds) };

  return (
    <YStack gap="$md">
      <SegmentedControl<RangeOperator>
        label="Side to test"
        options={[
          { value: "atMost", label: operatorLabels.atMost },
          { value: "atLeast", label: operatorLabels.atLeast },
          { value: "between", label: "Between" },
        ]}
        value={operator}
        onChange={(nextOperator) => onChange(convertBounds(bounds, nextOperator, [min, max]))}
      />
      {operator === "between" ? (
        <RangeSlider {...sliderProps} value={[threshold, bounds[1] ?? max]} onChange={onChange} />
      ) : (
        <Slider
          {...sliderProps}
          value={threshold}
          onChange={(value) => onChange(operator === "atMost" ? [null, value] : [value, null])}
        />
      )}
    </YStack>
  );
}
