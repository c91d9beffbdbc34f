import { getOperation, serializeResponse, validateRequest } from './openApi';

/** Throw this from a route handler to answer with an error in the API's format. */
export class HttpError extends Error {
  constructor(status, code, details = {}) {
    super(`HTTP ${status} ${code}`);
    this.response = { status, data: { code, detail: this.message, ...details } };
  }
}

/** Requests that the server could not answer validly. The app only sees a network error. */
export const contractViolations = [];

afterEach(() => expect([...new Set(contractViolations.splice(0))]).toEqual([]));

/** Returns matchRequest(request): the path parameters, or null for a request to another route. */
export function compileRoute(route) {
  getOperation(route);
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return ({ method, path }) => {
    const match = pattern.exec(`${method} ${path}`);
    return match && { ...match.groups };
  };
}

/** Removes and returns the first element of faults that matches request. */
export function takeFault(faults, request) {
  const index = faults.findIndex(({ matchRequest }) => matchRequest(request));
  return index === -1 ? null : faults.splice(index, 1)[0];
}

export function createRouter(authenticate) {
  const routes = [];
  const requests = [];
  const failures = [];

  function runHandler(request, { security }) {
    const failure = takeFault(failures, request);
    if (failure) return failure.error.response;
    const route = routes.findLast(({ matchRequest }) => matchRequest(request));
    try {
      const caller = security && authenticate(request.token);
      if (!route) throw new Error('the route has no response; add one with server.addRoute');
      const data = route.handler({ ...request, ...caller, params: route.matchRequest(request) });
      return { status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (error instanceof HttpError) return error.response;
      throw error;
    }
  }

  return {
    /**
     * Adds or replaces a route. handler receives {params, query, body, file, user, group,
     * idempotencyKey} and returns the response body, or undefined for 204.
     */
    addRoute(route, handler = () => undefined) {
      routes.push({ matchRequest: compileRoute(route), handler });
    },

    /** Answers the next request that matches route with an error, without running its handler. */
    failNext(route, { status, code, ...details }) {
      const error = new HttpError(status, code, details);
      failures.push({ matchRequest: compileRoute(route), error });
    },

    getRequests: (route) => (route ? requests.filter(compileRoute(route)) : [...requests]),

    /** Returns {status, body}. A request or response that differs from openapi.json fails the test. */
    handleRequest(request) {
      const route = `${request.method} ${request.path}`;
      requests.push(request);
      try {
        const operation = getOperation(route);
        validateRequest(operation, request);
        const response = runHandler(request, operation);
        return { status: response.status, body: serializeResponse(operation, response) };
      } catch (error) {
        contractViolations.push(`${route}: ${error.message}`);
        throw error;
      }
    },
  };
}
