import { generateEndpoints } from '@rtk-query/codegen-openapi';

const SOCKET_OPERATION = 'openChangeSocket';
const STAFF_PUBLIC_OPERATIONS = ['getMenu'];
const SOURCE_OPTIONS = {
  schemaFile: './server/openapi.json',
  apiFile: './common/api/baseApi.ts',
  apiImport: 'baseApi',
};

function isMemberPath(path: string): boolean {
  return /^\/(member|public)(\/|$)/.test(path);
}

async function generateClient(
  name: string,
  includesOperation: (operationId: string, path: string) => boolean,
): Promise<void> {
  await generateEndpoints({
    ...SOURCE_OPTIONS,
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
  (operationId, path) =>
    operationId !== SOCKET_OPERATION && (!isMemberPath(path) || STAFF_PUBLIC_OPERATIONS.includes(operationId)),
);

// Only this file's types are imported.
await generateEndpoints({
  ...SOURCE_OPTIONS,
  outputFile: './common/api/changeSocket.generated.ts',
  filterEndpoints: SOCKET_OPERATION,
  isDataResponse: (status) => status === '101',
});
