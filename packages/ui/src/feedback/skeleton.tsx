import type { DimensionValue } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { styled, XStack, YStack } from "tamagui";

import { ListCard } from "../lists/list-card";
import { RADIUS, SIZE } from "../theme/sizes";
import { useColors } from "../theme/use-colors";

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  variant?: "block" | "line" | "circle";
}

export function Skeleton({ height, width = "100%", variant = "block" }: SkeletonProps) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const shape = {
    height,
    width: variant === "circle" ? height : width,
    borderRadius: variant === "block" ? RADIUS.lg : RADIUS.pill,
    backgroundColor: colors.raised,
  };
  return <Animated.View aria-hidden style={[shape, !isMotionReduced && PULSE_ANIMATION]} />;
}

/** Presents its skeletons to a screen reader as one progress indicator, named by `aria-label`. */
export const SkeletonGroup = styled(YStack, { accessible: true, role: "progressbar" });

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup aria-label="Loading">
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <XStack key={index} alignItems="center" gap={10} paddingVertical="$md">
            <Skeleton variant="circle" height={SIZE.target} />
            <YStack flex={1} gap="$sm">
              <Skeleton variant="line" height={13} width={index % 2 === 0 ? "62%" : "48%"} />
              <Skeleton variant="line" height={10} width="28%" />
            </YStack>
          </XStack>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
