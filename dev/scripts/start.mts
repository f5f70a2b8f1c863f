/** `npm run dev`: starts the dev server, then Expo. When one exits, the other is stopped. */
import { spawn, type SpawnOptions } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

const API_PORT = process.env.API_PORT || "8000";
const HEALTH_POLL_INTERVAL_MS = 300;
const ROOT_DIRECTORY = new URL("../..", import.meta.url);
const DEV_DIRECTORY = new URL("..", import.meta.url);

const shutdown = new AbortController();

function startProcess(command: string, args: string[], options: SpawnOptions): void {
  const child = spawn(command, args, { ...options, signal: shutdown.signal });
  child.on("error", (error) => {
    if (!shutdown.signal.aborted) {
      console.error(`Cannot start ${command}; check that it is installed. ${error.message}`);
      stopProcesses(1);
    }
  });
  child.on("exit", (exitCode) => stopProcesses(exitCode ?? 1));
}

function stopProcesses(exitCode: number): void {
  process.exitCode ??= exitCode;
  shutdown.abort();
}

async function isServerReady(): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => null);
  return response?.ok ?? false;
}

process.on("SIGINT", () => stopProcesses(0));
process.on("SIGTERM", () => stopProcesses(0));

// The server listens on all interfaces for a phone on the same network. It runs in the root
// directory, so that a relative DATASET_DIRECTORY is relative to where the command was typed.
startProcess(
  "uv",
  ["run", "--project=apps/server", "python", "-m", "dev", "--host=0.0.0.0", `--port=${API_PORT}`],
  {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PYTHONPATH: "apps/server", PYTHONSAFEPATH: "1" },
    stdio: ["ignore", "inherit", "inherit"],
  },
);

while (!shutdown.signal.aborted && !(await isServerReady())) {
  await sleep(HEALTH_POLL_INTERVAL_MS);
}

if (!shutdown.signal.aborted) {
  // Expo gets the terminal, for its QR code and key commands. EXPO_OFFLINE skips Expo's login.
  startProcess("expo", ["start", ...process.argv.slice(2)], {
    cwd: DEV_DIRECTORY,
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...process.env,
      EXPO_PUBLIC_API_PORT: API_PORT,
    },
    stdio: "inherit",
  });
}
