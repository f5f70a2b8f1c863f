import type { ImageSharing } from "@signal-caller/mobile/lib/adapters/adapters";

const PIXEL_RATIO = 3;

/** Downloads the image that a phone would pass to its share sheet. */
export const downloadImageSharing: ImageSharing = {
  async shareView(view) {
    if (!(view instanceof HTMLElement)) {
      throw new TypeError("view must be a mounted react-native-web View");
    }
    // The dev entry also runs on phones, which must not evaluate this DOM library.
    const { default: renderToCanvas } = await import("html2canvas-pro");
    const canvas = await renderToCanvas(view, { scale: PIXEL_RATIO, logging: false });
    const link = document.createElement("a");
    link.download = "signal-caller.png";
    link.href = canvas.toDataURL("image/png");
    link.click();
  },
};
