export const INVITE_LINK_PATTERN = 'invite/:inviteId';
export const PAIRING_LINK_PATTERN = 'pair/:code';

export function buildPairingLink(code) {
  return `veranda://${PAIRING_LINK_PATTERN.replace(':code', code)}`;
}

/**
 * Matches the last two segments of url against each route's `link`, written `prefix/:paramName`.
 * @returns {{name: string, params: object} | null}
 */
export function matchLink(url, routes) {
  const [path] = url.split(/[?#]/);
  const [prefix, value] = path.split('/').filter(Boolean).slice(-2);
  const route = routes.find(({ link }) => link?.startsWith(`${prefix}/:`));
  if (!route) return null;
  const [, paramName] = route.link.split(':');
  return { name: route.name, params: { [paramName]: value } };
}
