const palette = require('./src/theme/palette.json');

const mapTokens = toEntry => Object.fromEntries(Object.keys(palette.light).map(toEntry));
const toVariables = colors => mapTokens(token => [`--color-${token}`, colors[token]]);

module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapTokens(token => [token, `var(--color-${token})`]),
      // Each weight is its own family: Android cannot select a weight of a bundled font.
      fontFamily: {regular: ['NotoSansJP-Regular'], strong: ['NotoSansJP-Bold']},
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': toVariables(palette.light),
        '@media (prefers-color-scheme: dark)': {':root': toVariables(palette.dark)},
      }),
  ],
};
