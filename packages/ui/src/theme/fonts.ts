import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { Montserrat_800ExtraBold } from "@expo-google-fonts/montserrat/800ExtraBold";

/** The largest system text size that is applied, as a multiple of the default. */
export const MAX_FONT_SCALE = 2;

/** One family per weight, because Android cannot select a runtime-loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  medium: "Montserrat_500Medium",
  semiBold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
  extraBold: "Montserrat_800ExtraBold",
} as const;

/** The argument for expo-font's `useFonts`. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.medium]: Montserrat_500Medium,
  [FONT_FAMILIES.semiBold]: Montserrat_600SemiBold,
  [FONT_FAMILIES.bold]: Montserrat_700Bold,
  [FONT_FAMILIES.extraBold]: Montserrat_800ExtraBold,
};
