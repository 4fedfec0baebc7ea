import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { API_BASE_PATH } from '../../src/http/apiRouter.js';
import { routes } from '../../src/routes.js';

let clientCount = 0;

function generateIpAddress() {
  clientCount += 1;
  return `2001:db8::${clientCount.toString(16)}`;
}

/** Parsing strips undeclared keys, so a response that leaks one differs from its parsed form. */
function assertMatchesSchema(route, body) {
  deepStrictEqual(body, JSON.parse(JSON.stringify(route.responseSchema.parse(body))));
}

/** Calls the API by operationId, as one device with its own forwarded address from a documentation range. */
export class ApiClient {
  private readonly forwardedAddress = generateIpAddress();

  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Returns the response, whatever its status. */
  async sendRequest(
    operationId,
    { params = {}, query = {}, body, file, headers = {}, idempotencyKey = randomUUID() } = {},
  ) {
    const route = routes.find((candidate) => candidate.operationId === operationId);
    if (!route) {
      throw new Error(`unknown operationId ${operationId}`);
    }
    const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
    const agent = supertest(this.serverUrl);
    const request = agent[route.method](API_BASE_PATH + path)
      .query(query)
      .set({
        'X-Forwarded-For': this.forwardedAddress,
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...headers,
      });
    const response = await (file ? request.field(body ?? {}).attach('file', file, 'upload') : request.send(body));
    if (response.status === 200 && route.responseSchema) {
      assertMatchesSchema(route, response.body);
    }
    return response;
  }

  /** Returns the body of a successful response, and throws on any other. */
  async callOperation(operationId, options = {}) {
    const response = await this.sendRequest(operationId, options);
    if (!response.ok) {
      throw new Error(`${operationId} responded ${response.status}: ${response.text}`);
    }
    return response.body;
  }
}
