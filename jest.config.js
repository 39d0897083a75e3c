const { transform, transformIgnorePatterns } = require("jest-expo/android/jest-preset");

const shared = {
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/e2e/"],
  setupFilesAfterEnv: ["<rootDir>/test/seedProperties.ts"],
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    { ...shared, displayName: "logic", testMatch: ["**/*.test.ts"] },
    {
      ...shared,
      displayName: "native",
      testMatch: ["**/*.test.tsx"],
      preset: "jest-expo/android",
      resolver: "react-native-worklets/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/likeHermes.ts"],
      // Its "react-native" entry, which Metro takes and Jest does not know.
      moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
      // These libraries hold ES modules or worklets, so they are compiled as Metro would.
      transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace("|expo|", "|expo|@gorhom|lucide-react-native|"),
      ),
    },
  ],
};
