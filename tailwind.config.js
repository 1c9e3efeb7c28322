const {
  COLORS,
  FONT_FAMILIES,
  GUTTER,
  MIN_TARGET_SIZE,
  RADII,
  TEXT_SIZES,
} = require('./src/theme/tokens');
const defaultTheme = require('tailwindcss/defaultTheme');

const REM_SIZE = 16;

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // ThemeScope switches the colour variables; no class uses the dark: variant.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(COLORS.light, (_, name) => `var(--${name})`),
    },
    // Only text is in rem, so only text follows the user's font scale.
    fontSize: mapValues(TEXT_SIZES, sizes =>
      sizes.map(size => `${size / REM_SIZE}rem`),
    ),
    fontFamily: mapValues(FONT_FAMILIES, family => [family]),
    fontWeight: {},
    spacing: {
      ...mapValues(defaultTheme.spacing, length =>
        length.endsWith('rem') ? `${parseFloat(length) * REM_SIZE}px` : length,
      ),
      gutter: `${GUTTER}px`,
      target: `${MIN_TARGET_SIZE}px`,
    },
    borderRadius: mapValues(RADII, radius => `${radius}px`),
  },
};
