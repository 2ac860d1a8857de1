const colors = require('./src/theme/colors.json');

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Tailwind's base styles paint an empty input in gray 400, which is too faint.
  theme: { extend: { colors: { ...colors, gray: { 400: colors.muted } } } },
};
