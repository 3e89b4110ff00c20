const path = require('node:path');

const { PALETTES } = require('./src/theme/colors');

// The token `primaryText` becomes the classes `text-primary-text`, `bg-primary-text` and so on.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [
    name.replace(/[A-Z]/g, '-$&').toLowerCase(),
    `var(--${name})`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev entry point loads this file from another working directory.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // White and black are literal so that they accept an opacity modifier (`bg-white/20`).
    colors: {
      ...colors,
      white: PALETTES.light.white,
      black: PALETTES.light.black,
      transparent: 'transparent',
    },
  },
};
