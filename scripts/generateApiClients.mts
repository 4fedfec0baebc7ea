import { generateEndpoints } from '@rtk-query/codegen-openapi';

const STAFF_PUBLIC_OPERATIONS = ['getMenu'];

function isMemberPath(path: string): boolean {
  return /^\/(member|public)(\/|$)/.test(path);
}

async function generateClient(
  name: string,
  includesOperation: (operationId: string, path: string) => boolean,
): Promise<void> {
  await generateEndpoints({
    schemaFile: './server/openapi.json',
    apiFile: './common/api/baseApi.ts',
    apiImport: 'baseApi',
    outputFile: `./common/api/${name}.generated.ts`,
    exportName: name,
    hooks: { queries: true, lazyQueries: true, mutations: true },
    tag: true,
    encodePathParams: true,
    useUnknown: true,
    filterEndpoints: (operationId, { path }) => includesOperation(operationId, path),
    // A quote is a POST because it carries a cart, but it changes nothing.
    endpointOverrides: [{ pattern: /^quote/, type: 'query', providesTags: ['Menu', 'Store', 'Marketing'] }],
  });
}

await generateClient('memberApi', (_operationId, path) => isMemberPath(path));
await generateClient(
  'staffApi',
  (operationId, path) => !isMemberPath(path) || STAFF_PUBLIC_OPERATIONS.includes(operationId),
);
