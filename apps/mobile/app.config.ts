import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the API URL to `app.json`, and fails the build unless that URL is HTTPS. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== "https:") {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL, but is "${apiUrl}"`);
  }
  return { ...config, extra: { ...config.extra, apiUrl: apiUrl.replace(/\/+$/, "") } };
}
