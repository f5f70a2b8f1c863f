import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playResultHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
