import { View, XStack } from "tamagui";

import { playSelectionHaptic } from "../haptics";
import { Text } from "../text";
import { getChoiceTheme } from "../theme/choice-theme";
import { RADIUS, SIZE, SPACE } from "../theme/sizes";
import { Touchable } from "./touchable";

// Segments grow from their label's width, so that the longest label fits on a narrow phone.
const SEGMENT_STYLE = {
  flexGrow: 1,
  flexShrink: 1,
  minHeight: SIZE.target,
  paddingVertical: SPACE.xs,
};

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      paddingHorizontal="$xs"
      borderRadius="$md"
      backgroundColor="$raised"
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          label={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
          style={[SEGMENT_STYLE, options.length === 2 && { flexBasis: 0 }]}
        >
          <View
            theme={getChoiceTheme(option.value === value)}
            flexGrow={1}
            justifyContent="center"
            padding="$xs"
            borderRadius={RADIUS.md - SPACE.xs}
            backgroundColor="$background"
          >
            <Text variant="choice" tone="muted" textAlign="center">
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </XStack>
  );
}
