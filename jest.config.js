const shared = {
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/e2e/"],
  setupFilesAfterEnv: ["<rootDir>/test/seedProperties.ts"],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...shared, displayName: "logic", testMatch: ["**/*.test.ts"] },
    {
      ...shared,
      displayName: "native",
      testMatch: ["**/*.test.tsx"],
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup"],
    },
  ],
};
