/** Exports the production iOS and Android bundles, and fails if one contains dev or test code. */
import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
const APP_DIRECTORY = path.join(import.meta.dirname, "../../apps/mobile");
// Source maps list paths relative to the repository root.
const ENTRY_SOURCE = "/apps/mobile/index.tsx";
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|(apps|packages)\/[^/]+\/test|node_modules\/react-native-web)\/|\.test\.tsx?$/;

function exportBundles(): void {
  const platformArguments = PLATFORMS.map((platform) => `--platform=${platform}`);
  // Hermes ships no bytecode compiler for Linux on Arm.
  const isLinuxArm = process.platform === "linux" && process.arch === "arm64";
  const bytecodeArguments = isLinuxArm ? ["--no-bytecode"] : [];
  execFileSync("expo", ["export", "--source-maps", ...platformArguments, ...bytecodeArguments], {
    cwd: APP_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://api.example.com",
    },
    stdio: "inherit",
  });
}

function readSources(platform: string): string[] {
  const mapPaths = globSync(`dist/_expo/static/js/${platform}/*.map`, { cwd: APP_DIRECTORY });
  return mapPaths.flatMap((mapPath) => {
    const sourceMap: { sources: string[] } = JSON.parse(
      readFileSync(path.join(APP_DIRECTORY, mapPath), "utf8"),
    );
    return sourceMap.sources;
  });
}

function checkBundle(platform: string): void {
  const sources = readSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests`);
}

exportBundles();
for (const platform of PLATFORMS) {
  checkBundle(platform);
}
