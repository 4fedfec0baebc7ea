import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import express from 'express';
import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { createWebRouter } from '../../src/http/webRouter.js';

const SCRIPT = 'console.log("Dishbell");\n'.repeat(100);
const INDEX_HTML = '<!doctype html><title>Dishbell</title>';
const brotliScript = brotliCompressSync(SCRIPT);

const webRoot = mkdtempSync(join(tmpdir(), 'dishbell-web-'));
mkdirSync(join(webRoot, 'member/assets'), { recursive: true });
writeFileSync(join(webRoot, 'member/index.html'), INDEX_HTML);
writeFileSync(join(webRoot, 'member/assets/index-1.js'), SCRIPT);
writeFileSync(join(webRoot, 'member/assets/index-1.js.br'), brotliScript);

const app = express().use(createWebRouter({ webRoot }));

afterAll(() => rmSync(webRoot, { recursive: true }));

function requestPath(path, acceptEncoding = 'gzip, deflate, br') {
  return supertest(app).get(path).set('Accept-Encoding', acceptEncoding).buffer();
}

it('sends the precompressed asset to a client that accepts Brotli', async () => {
  const response = await requestPath('/s/assets/index-1.js');

  expect(response.headers).toMatchObject({
    'content-encoding': 'br',
    'content-length': String(brotliScript.length),
    'content-type': 'text/javascript; charset=UTF-8',
    vary: 'Accept-Encoding',
  });
});

it('gzips an asset for a client that does not accept Brotli', async () => {
  const response = await requestPath('/s/assets/index-1.js', 'gzip');

  expect(response).toMatchObject({ headers: { 'content-encoding': 'gzip' }, text: SCRIPT });
});

it('marks a hashed asset immutable', async () => {
  const response = await requestPath('/s/assets/index-1.js');

  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

it('responds 404 to an unknown asset', async () => {
  expect((await requestPath('/s/assets/index-0.js')).status).toBe(404);
});

it('responds with index.html to a client-side route', async () => {
  expect((await requestPath('/s/harborne/checkout')).text).toBe(INDEX_HTML);
});
