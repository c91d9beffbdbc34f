/** Throw this from a route handler to answer with an error in the API's format. */
export class HttpError extends Error {
  constructor(status, code, details = {}) {
    super(`HTTP ${status} ${code}`);
    this.response = { status, data: { code, detail: this.message, ...details } };
  }
}

/** Returns the path parameters if request matches a route such as 'PUT /stories/:id', else null. */
function matchRoute(route, { method, path }) {
  const pattern = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`);
  const values = pattern.exec(`${method} ${path}`)?.slice(1);
  const names = [...route.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return values ? Object.fromEntries(names.map((name, index) => [name, values[index]])) : null;
}

/** Removes and returns the first element of faults whose route matches request. */
export function takeFault(faults, request) {
  const index = faults.findIndex(({ route }) => matchRoute(route, request));
  return index === -1 ? null : faults.splice(index, 1)[0];
}

export function createRouter(authenticate) {
  const routes = [];
  const requests = [];
  const failures = [];

  async function dispatchRequest(request) {
    const failure = takeFault(failures, request);
    if (failure) throw failure.error;
    const definition = routes.findLast(({ route }) => matchRoute(route, request));
    if (!definition) throw new HttpError(404, 'not_found');
    return definition.handler({
      ...request,
      ...(definition.isPublic ? {} : authenticate(request.token)),
      params: matchRoute(definition.route, request),
    });
  }

  return {
    /**
     * Adds or replaces a route. handler receives {params, query, body, file, user, group, session,
     * idempotencyKey} and returns the response body, or undefined for 204.
     */
    addRoute(route, handler, { isPublic = false } = {}) {
      routes.push({ route, handler, isPublic });
    },

    /** Answers the next request that matches route with an error, without running its handler. */
    failNext(route, { status, code, ...details }) {
      failures.push({ route, error: new HttpError(status, code, details) });
    },

    getRequests: (route) => requests.filter((request) => !route || matchRoute(route, request)),

    async handleRequest(request) {
      requests.push(request);
      try {
        const data = await dispatchRequest(request);
        return { status: data === undefined ? 204 : 200, data };
      } catch (error) {
        if (error instanceof HttpError) return error.response;
        // The app would report this as a network error and hide the defect in the handler.
        console.error(error);
        throw error;
      }
    },
  };
}
