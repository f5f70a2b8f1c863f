import type { ReactNode } from "react";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { SPACE, TRANSITION_DURATION_MS } from "../theme/sizes";

const STAGGER_MS = 50;
const MAX_DELAY_MS = 400;
const KEYFRAMES = {
  from: { opacity: 0, transform: [{ translateY: SPACE.sm }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

interface FadeInProps {
  /** Position among siblings that mount together; a higher index starts later. */
  index?: number;
  children: ReactNode;
}

export function FadeIn({ index = 0, children }: FadeInProps) {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: KEYFRAMES,
    animationDuration: TRANSITION_DURATION_MS,
    animationDelay: Math.min(index * STAGGER_MS, MAX_DELAY_MS),
    animationFillMode: "backwards",
    animationTimingFunction: "ease-out",
  } as const;
  return <Animated.View style={isMotionReduced ? undefined : animation}>{children}</Animated.View>;
}
