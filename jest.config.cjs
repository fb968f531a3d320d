// Unit tests cover plain TypeScript. Screens are tested in Chromium and the backend on node:test.
module.exports = {
  roots: ['<rootDir>/src', '<rootDir>/packages'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: {'^@/(.*)$': '<rootDir>/src/$1'},
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  // These packages ship only ES modules.
  transformIgnorePatterns: ['node_modules/(?!(@noble|p-limit|yocto-queue)/)'],
};
