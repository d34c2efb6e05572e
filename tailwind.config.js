const path = require('node:path');

const { CARD_RADIUS, COLORS, FONT_FAMILIES } = require('./src/constants/tokens.ts');

const colors = Object.fromEntries(
  Object.keys(COLORS.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font file, so `font-bold` selects a family and sets no weight.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: FONT_FAMILIES,
    extend: { colors, borderRadius: { card: `${CARD_RADIUS}px` } },
  },
};
