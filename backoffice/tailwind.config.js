import typography from '@tailwindcss/typography';

/** @type {import('tailwindcss').Config} */
export default {
  content: ['./index.html', './src/**/*.{ts,tsx}'],
  theme: {
    extend: {
      fontFamily: { sans: ['"Geologica Variable"', 'system-ui', 'sans-serif'] },
      colors: {
        background: '#F9FAFB',
        muted: '#F0F1F4',
        foreground: '#18181B',
        secondary: '#62626B',
        sidebar: '#111827',
        primary: { DEFAULT: '#0A66C2', hover: '#0956A3', deep: '#0A3A6D', fill: '#E9F2FB' },
        success: { DEFAULT: '#046C4E', fill: '#D9F7E8' },
        warning: { DEFAULT: '#92400E', fill: '#FEF3C7' },
        danger: { DEFAULT: '#B91C1C', fill: '#FEE2E2', solid: '#DC2626' },
        accent: { DEFAULT: '#7E22CE', fill: '#F3E8FF' },
      },
    },
  },
  plugins: [typography],
};
