import { randomInt, randomUUID } from 'node:crypto';
import openApiDocument from '../../server/openapi.json';

const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({ path, method, operationId })),
);

/** Calls the real server by operationId, as one device with its own forwarded address from a documentation range. */
export class ApiClient {
  private readonly forwardedAddress = `2001:db8::${randomInt(0xffff).toString(16)}`;

  constructor(
    private readonly request,
    readonly token?: string,
  ) {}

  sendRequest(operationId, { params = {}, query, body } = {}) {
    const { path, method } = operations.find((operation) => operation.operationId === operationId);
    return this.request.fetch(`/api/v1${path.replace(/\{(\w+)\}/g, (_match, name) => params[name])}`, {
      method,
      params: query,
      data: body,
      // Retries a request whose keep-alive connection the server has just closed.
      maxRetries: 1,
      headers: {
        'Idempotency-Key': randomUUID(),
        'X-Forwarded-For': this.forwardedAddress,
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
    });
  }

  async callOperation(operationId, options = {}) {
    const response = await this.sendRequest(operationId, options);
    if (!response.ok()) {
      throw new Error(`${operationId} responded ${response.status()}: ${await response.text()}`);
    }
    return response.status() === 204 ? undefined : response.json();
  }
}
