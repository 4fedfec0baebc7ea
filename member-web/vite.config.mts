import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { getThemeTags } from './theme/themeTags.ts';

const projectRoot = resolve(import.meta.dirname, '..');
const preloadEntryPath = resolve(import.meta.dirname, 'preload.ts');
const basePath = '/s/';
const developmentServerUrl = 'http://127.0.0.1:4000';

/** Builds preload.ts as its own script. Vite would merge a second script tag in index.html into the main bundle. */
const preloadScriptPlugin: Plugin = {
  name: 'preload-script',
  apply: 'build',
  buildStart() {
    this.emitFile({ type: 'chunk', id: preloadEntryPath, name: 'preload' });
  },
  transformIndexHtml(_html, { bundle = {} }) {
    return Object.values(bundle)
      .filter((output) => output.type === 'chunk' && output.isEntry && output.name === 'preload')
      .map(({ fileName }) => ({
        tag: 'script',
        attrs: { type: 'module', src: basePath + fileName },
        injectTo: 'head-prepend',
      }));
  },
};

export default defineConfig({
  base: basePath,
  plugins: [react(), { name: 'theme-tags', transformIndexHtml: getThemeTags }, preloadScriptPlugin],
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
