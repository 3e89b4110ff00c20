import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';

export default defineConfig({
  base: '/backoffice/',
  // The phone app's icons.
  publicDir: '../mobile/assets',
  plugins: [react()],
  css: { postcss: { plugins: [tailwindcss()] } },
  server: { strictPort: true, proxy: { '/admin': apiUrl, '/uploads': apiUrl } },
});
