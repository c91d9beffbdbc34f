/** Taps the first button whose name contains text. A row's name also holds its subtitle. */
export function tapMatchingButton(page, text) {
  return page.getByRole('button', { name: text }).first().tap();
}

/** Answers a routed API request with the server's error body. */
export function rejectRequest(route, status, code, details) {
  return route.fulfill({
    status,
    json: { code, ...details },
    headers: { 'access-control-allow-origin': '*' },
  });
}

/**
 * Leaves the requests that match urlPattern unanswered. Returns failRequests(handler), which passes
 * those requests and all later ones to handler. The default handler aborts them.
 */
export async function suspendRequests(page, urlPattern) {
  const suspendedRoutes = [];
  let handleRoute = (route) => suspendedRoutes.push(route);
  await page.route(urlPattern, (route) => handleRoute(route));

  return function failRequests(handler = (route) => route.abort()) {
    handleRoute = handler;
    return Promise.all(suspendedRoutes.map((route) => handler(route)));
  };
}

/** The server handles the next request that matches urlPattern, but its response never arrives. */
export function loseNextResponse(page, urlPattern) {
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  return page.route(urlPattern, dropResponse, { times: 1 });
}
