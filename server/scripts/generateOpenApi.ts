import { writeFileSync } from 'node:fs';
import { routes } from '../src/routes.js';
import { createOpenApiDocument } from './openApiDocument.js';

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
