const { palettes } = require('./lib/theme/palette');

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: {
      regular: ['NotoSansTamil_400Regular'],
      strong: ['NotoSansTamil_600SemiBold'],
    },
  },
};
