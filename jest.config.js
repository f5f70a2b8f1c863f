// These packages ship untranspiled source or ES modules, so Babel must transform them.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "tamagui",
  "@tamagui",
  "lucide-react-native",
  "d3-",
  "internmap",
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/apps/mobile", "<rootDir>/packages", "<rootDir>/dev"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/apps/mobile/test/setup.ts"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // With an empty cache, the first test of a worker waits for Babel to transform React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1GB",
};
