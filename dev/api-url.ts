/** The dev API runs on the machine that serves the bundle, on the port that `npm run dev` sets. */
export function buildApiUrl(bundlerHostname: string): string {
  return `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
