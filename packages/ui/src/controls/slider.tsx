import NativeSlider from "@react-native-community/slider";
import { XStack, YStack } from "tamagui";

import { formatInterval } from "../format";
import { playSelectionHaptic } from "../haptics";
import { MinusIcon, PlusIcon } from "../icons";
import { Text } from "../text";
import { SIZE } from "../theme/sizes";
import { useColors } from "../theme/use-colors";
import { IconButton } from "./icon-button";

interface SliderProps<Value> {
  label: string;
  value: Readonly<Value>;
  onChange: (value: Value) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  /** Replaces the formatted value in the header. */
  valueText?: string;
}

interface SliderTrackProps extends Omit<SliderProps<number>, "valueText"> {
  caption?: string;
  /** Colors the track above the thumb, for a lower bound. */
  isFilledAbove?: boolean;
  lowerLimit?: number;
  upperLimit?: number;
}

/** One thumb, with step buttons for values that are hard to reach by dragging. */
function SliderTrack({
  label,
  caption,
  isFilledAbove = false,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  lowerLimit,
  upperLimit,
}: SliderTrackProps) {
  const colors = useColors();
  const lowestValue = lowerLimit ?? min;
  const highestValue = upperLimit ?? max;

  function changeValue(rawValue: number) {
    // The native slider reports single-precision floats.
    const roundedValue = Number(rawValue.toFixed(4));
    const nextValue = Math.min(Math.max(roundedValue, lowestValue), highestValue);
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <XStack alignItems="center">
      {caption ? (
        <Text variant="caption" tone="muted" minWidth="$target">
          {caption}
        </Text>
      ) : null}
      <IconButton
        icon={MinusIcon}
        size="small"
        label={`Decrease ${label}`}
        isDisabled={value <= lowestValue}
        onPress={() => changeValue(value - step)}
      />
      <NativeSlider
        // React Native does not translate `aria-*` props here, so the platform props are set too.
        accessibilityLabel={label}
        accessibilityValue={{ text: formatValue(value) }}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        value={value}
        onValueChange={changeValue}
        minimumValue={min}
        maximumValue={max}
        lowerLimit={lowerLimit}
        upperLimit={upperLimit}
        step={step}
        tapToSeek
        minimumTrackTintColor={isFilledAbove ? colors.border : colors.accent}
        maximumTrackTintColor={isFilledAbove ? colors.accent : colors.border}
        thumbTintColor={colors.accent}
        style={{ flex: 1, height: SIZE.target }}
      />
      <IconButton
        icon={PlusIcon}
        size="small"
        label={`Increase ${label}`}
        isDisabled={value >= highestValue}
        onPress={() => changeValue(value + step)}
      />
    </XStack>
  );
}

function SliderHeader({ label, valueText }: { label: string; valueText: string }) {
  return (
    <XStack justifyContent="space-between" flexWrap="wrap" columnGap="$md">
      <Text variant="bodyStrong">{label}</Text>
      <Text variant="bodyStrong" tone="accent" isTabular>
        {valueText}
      </Text>
    </XStack>
  );
}

export function Slider({ formatValue = String, valueText, ...props }: SliderProps<number>) {
  return (
    <YStack>
      <SliderHeader label={props.label} valueText={valueText ?? formatValue(props.value)} />
      <SliderTrack {...props} formatValue={formatValue} />
    </YStack>
  );
}

/** An inclusive range. The platform slider has one thumb, so each bound has its own track. */
export function RangeSlider({
  label,
  value: [low, high],
  onChange,
  formatValue = String,
  valueText,
  ...trackProps
}: SliderProps<[number, number]>) {
  const rangeText = low === high ? formatValue(low) : formatInterval(low, high, formatValue);
  return (
    <YStack>
      <SliderHeader label={label} valueText={valueText ?? rangeText} />
      <SliderTrack
        {...trackProps}
        label={`${label} from`}
        caption="From"
        formatValue={formatValue}
        isFilledAbove
        value={low}
        upperLimit={high}
        onChange={(nextLow) => onChange([nextLow, high])}
      />
      <SliderTrack
        {...trackProps}
        label={`${label} to`}
        caption="To"
        formatValue={formatValue}
        value={high}
        lowerLimit={low}
        onChange={(nextHigh) => onChange([low, nextHigh])}
      />
    </YStack>
  );
}
