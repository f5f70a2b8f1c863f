import getPort from "get-port";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

// A run starts its servers on free ports, which its workers inherit through the environment.
// Set these variables to reuse servers that are already running.
export const API_PORT = (process.env.E2E_API_PORT ||= String(await getPort()));
export const APP_PORT = (process.env.E2E_APP_PORT ||= String(await getPort()));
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
