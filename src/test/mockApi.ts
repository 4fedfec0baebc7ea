import axios, { AxiosError } from 'axios';
import openApiDocument from '@/server/openapi.json';

// Literal paths come first, so that /orders/search is not matched as /orders/{orderId}.
const operations = Object.entries(openApiDocument.paths)
  .sort(([first], [second]) => first.split('{').length - second.split('{').length)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) => ({
      method,
      operationId,
      pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    })),
  );

class Refusal {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

export const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');

let responses = {};
let requests = [];
let responseOverride;

export function createRefusal(status, code, details?) {
  return new Refusal(status, { code, message: code, details });
}

/** Sets responses by operationId: a body, a refusal, NETWORK_FAILURE, or a function of the request that returns one. */
export function mockApi(newResponses) {
  responses = { ...responses, ...newResponses };
}

export function mockApiDefaults(defaultResponses) {
  responses = { ...defaultResponses, ...responses };
}

/** Gives every operation the same response, whatever mockApi has set. Undefined ends the override. */
export function overrideAllResponses(response) {
  responseOverride = response;
}

export function getRequests(operationId) {
  return requests.filter((request) => request.operationId === operationId);
}

axios.defaults.adapter = async (config) => {
  const { operationId, pattern } = operations.find(
    (operation) => operation.method === config.method && operation.pattern.test(config.url),
  );
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = {
    operationId,
    params: { ...pattern.exec(config.url).groups },
    query: config.params,
    headers: config.headers,
    body,
  };
  requests.push(request);
  const responder =
    responseOverride ?? (operationId in responses ? responses[operationId] : createRefusal(404, 'NOT_FOUND'));
  const result = typeof responder === 'function' ? await responder(request) : responder;
  if (result === NETWORK_FAILURE) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  if (result instanceof Refusal) {
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_REQUEST, config, null, {
      status: result.status,
      data: result.body,
      headers: {},
      config,
    });
  }
  return { status: 200, data: config.responseType === 'json' ? JSON.stringify(result) : result, headers: {}, config };
};

beforeEach(() => {
  responses = {};
  requests = [];
  responseOverride = undefined;
});
