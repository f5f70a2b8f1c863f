import { useEffect, useMemo } from "react";
import { PanResponder, useWindowDimensions } from "react-native";
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { TRANSITION_DURATION_MS } from "../theme/sizes";

const DISMISS_DISTANCE = 96;
/** In points per millisecond. */
const DISMISS_VELOCITY = 0.8;
const TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetDrag {
  panHandlers: ReturnType<typeof PanResponder.create>["panHandlers"];
  panelStyle: ReturnType<typeof useAnimatedStyle<{ transform: { translateY: number }[] }>>;
}

/** Slides a sheet in on mount, and calls `onDismiss` after a long or fast downward drag. */
export function useSheetDrag(onDismiss: () => void): SheetDrag {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const translateY = useSharedValue(isMotionReduced ? 0 : height / 2);

  useEffect(() => {
    translateY.set(withTiming(0, TIMING));
  }, [translateY]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        // Modal claims every unclaimed touch at its start, so waiting for a move would be too late.
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => translateY.set(Math.max(dy, 0)),
        onPanResponderRelease: (_, { dy, vy }) => {
          if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) onDismiss();
          else translateY.set(withTiming(0, TIMING));
        },
        onPanResponderTerminate: () => translateY.set(withTiming(0, TIMING)),
      }),
    [onDismiss, translateY],
  );

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  return { panHandlers, panelStyle };
}
