import { type ComponentRef, type RefObject, useEffect, useRef } from "react";
import type { TextInput } from "react-native";

const FOCUS_DELAY_MS = 300;

/**
 * Returns an input's ref, and focuses that input shortly after mount if `isEnabled`.
 * `autoFocus` in an Android modal opens no keyboard, because the modal's window has no focus yet.
 */
export function useDelayedFocus(
  isEnabled: boolean,
): RefObject<ComponentRef<typeof TextInput> | null> {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);

  return inputRef;
}
