const palettes = require('./src/theme/colors.json');

// Each colour is a CSS variable that ThemeScope sets, so a class needs no `dark:` variant.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/services/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent', white: '#FFFFFF', black: '#000000' },
    fontFamily: {
      regular: 'KantumruyPro_400Regular',
      medium: 'KantumruyPro_500Medium',
      bold: 'KantumruyPro_700Bold',
    },
    // `font-medium` and `font-bold` select a font file, so they must not also set a weight.
    fontWeight: {},
    fontSize: {
      display: ['30px', '38px'],
      title: ['22px', '28px'],
      heading: ['17px', '24px'],
      row: ['16px', '22px'],
      body: ['15px', '22px'],
      caption: ['13px', '18px'],
      badge: ['12px', '16px'],
    },
    extend: { borderRadius: { card: '16px', control: '12px' } },
  },
};
