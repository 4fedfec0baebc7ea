import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { getThemeTags } from './theme/themeTags.ts';

const projectRoot = resolve(import.meta.dirname, '..');
const developmentServerUrl = 'http://127.0.0.1:4000';

export default defineConfig({
  base: '/s/',
  plugins: [react(), { name: 'theme-tags', transformIndexHtml: getThemeTags }],
  resolve: { alias: { '@': projectRoot } },
  build: { outDir: '../dist/member', emptyOutDir: true },
  server: {
    port: 5173,
    strictPort: true,
    // The development server is reachable from the LAN, so it serves the page's own sources only.
    fs: { allow: ['member-web', 'common', 'assets', 'node_modules'].map((name) => resolve(projectRoot, name)) },
    proxy: { '/api': { target: developmentServerUrl, ws: true }, '/map.pmtiles': developmentServerUrl },
  },
});
