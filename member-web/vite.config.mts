import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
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

async function writeBrotliFile(filePath: string): Promise<void> {
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(await readFile(filePath)));
}

/** Writes `<file>.br` for the server. Maximum quality is 15% smaller than gzip, and too slow to run per request. */
const brotliPlugin: Plugin = {
  name: 'brotli',
  async writeBundle({ dir = '' }, bundle) {
    const fileNames = Object.keys(bundle).filter((fileName) => /\.(js|css)$/.test(fileName));
    await Promise.all(fileNames.map((fileName) => writeBrotliFile(resolve(dir, fileName))));
  },
};

export default defineConfig({
  base: basePath,
  plugins: [react(), { name: 'theme-tags', transformIndexHtml: getThemeTags }, preloadScriptPlugin, brotliPlugin],
  resolve: { alias: { '@': projectRoot } },
  build: {
    outDir: '../dist/member',
    emptyOutDir: true,
    // @mdi/js is one module, so without inlining the main bundle would hold the icons of every page.
    rolldownOptions: { optimization: { inlineConst: { mode: 'all' } } },
  },
  server: {
    port: 5173,
    strictPort: true,
    // The development server is reachable from the LAN, so it serves the page's own sources only.
    fs: { allow: ['member-web', 'common', 'assets', 'node_modules'].map((name) => resolve(projectRoot, name)) },
    proxy: { '/api': { target: developmentServerUrl, ws: true }, '/map.pmtiles': developmentServerUrl },
  },
});
