import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

import type { ImageSharing } from "./adapters";

export const deviceImageSharing: ImageSharing = {
  async shareView(view, dialogTitle) {
    const fileUri = await captureRef(view, { format: "png" });
    await shareAsync(fileUri, { dialogTitle, mimeType: "image/png", UTI: "public.png" });
  },
};
