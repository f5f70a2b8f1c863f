import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export const API_PORT = process.env.E2E_API_PORT || "8100";
export const APP_PORT = process.env.E2E_APP_PORT || "8181";
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`Set CHROMIUM_PATH, or put one of ${CHROMIUM_COMMANDS.join(", ")} on PATH`);
  }
  return executablePath;
}
