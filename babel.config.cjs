module.exports = {
  presets: [['babel-preset-expo', {jsxImportSource: 'nativewind'}], 'nativewind/babel'],
  plugins: [['module-resolver', {alias: {'@': './src'}}]],
};
