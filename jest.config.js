const SOURCE_FILES = '\\.[jt]sx?$';

function projectFor(platform) {
  // A project may not name watch plugins.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, { caller }] = preset.transform[SOURCE_FILES];
  const [untransformed, ...otherUntransformed] = preset.transformIgnorePatterns;

  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/native/**/*.test.ts?(x)'],
    transform: {
      ...preset.transform,
      // The React Compiler changes when components render, so tests run with it as the app does.
      [SOURCE_FILES]: [babelJest, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    // The font's files are assets and the decoder is an ES module: both need transforming too.
    transformIgnorePatterns: [
      untransformed.replace('(?!(', '(?!(pretendard|@exodus/bytes|'),
      ...otherUntransformed,
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: [...preset.setupFiles, '<rootDir>/tests/support/nativeSetup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // The first test to render a screen also compiles the app.
  testTimeout: 120_000,
};
