import { View as NativeView } from "react-native";
import { styled, View, XStack } from "tamagui";

const BAR_HEIGHT = 6;

const Bar = styled(View, { height: BAR_HEIGHT, borderRadius: "$pill", backgroundColor: "$border" });

interface MeterProps {
  label: string;
  value: number;
  max: number;
}

export function Meter({ label, value, max }: MeterProps) {
  const fraction = max > 0 ? Math.min(Math.max(value / max, 0), 1) : 0;
  return (
    <NativeView
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
    >
      <Bar>
        <Bar width={`${fraction * 100}%`} backgroundColor="$accent" />
      </Bar>
    </NativeView>
  );
}

interface SplitMeterProps {
  countA: number;
  countB: number;
}

/** Shows the relative size of two sides. It is decorative: adjacent text must state the counts. */
export function SplitMeter({ countA, countB }: SplitMeterProps) {
  return (
    <XStack aria-hidden gap={3}>
      {countA > 0 && <Bar flex={countA} minWidth={BAR_HEIGHT} backgroundColor="$sideA" />}
      {countB > 0 && <Bar flex={countB} minWidth={BAR_HEIGHT} backgroundColor="$sideB" />}
      {countA + countB === 0 && <Bar flex={1} />}
    </XStack>
  );
}
