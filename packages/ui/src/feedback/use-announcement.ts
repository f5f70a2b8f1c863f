import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` when it changes. VoiceOver does not announce the `alert` role by itself. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
