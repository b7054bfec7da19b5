/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Skia and SVG drawing code imports the same file.
    extend: { colors: require('./src/libs/theme/colors.json') },
  },
};
