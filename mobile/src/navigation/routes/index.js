import * as account from './accountRoutes';
import * as album from './albumRoutes';
import * as calendar from './calendarRoutes';
import * as call from './callRoutes';
import * as care from './careRoutes';
import * as family from './familyRoutes';
import * as home from './homeRoutes';
import * as message from './messageRoutes';
import * as noticeboard from './noticeboardRoutes';
import * as plan from './planRoutes';
import * as player from './playerRoutes';
import * as privacy from './privacyRoutes';
import * as schedule from './scheduleRoutes';
import * as settings from './settingsRoutes';
import * as stats from './statsRoutes';
import * as story from './storyRoutes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {object} [options] Native stack options.
 * @property {'editor'|'never'} [autoReturn] The route's exception to auto-return.
 * @property {{order: number, icon: string, titleKey: string}} [tab] Makes it a family tab.
 * @property {string[]} [sessionStatuses] When the route exists. The default is `['signedIn']`.
 * @property {string} [link] The deep link that opens it, such as `pair/:code`.
 */

const features = [
  // First, because its ActivityProvider must wrap the other features' providers.
  player,
  account,
  family,
  home,
  settings,
  story,
  album,
  calendar,
  noticeboard,
  schedule,
  stats,
  plan,
  message,
  care,
  privacy,
  call,
];

function collectExports(exportName) {
  return features.flatMap((feature) => feature[exportName] ?? []);
}

export const HOME_ROUTE_NAME = 'Home';
export const TABS_ROUTE_NAME = 'Tabs';

/** @type {Route[]} */
const routes = collectExports('routes');

export const tabRoutes = routes
  .filter(({ tab }) => tab)
  .sort((first, second) => first.tab.order - second.tab.order);

/** Components mounted once beside the navigator while signed in. */
export const hosts = collectExports('hosts');

/** Components that wrap the navigator, hosts and overlays while signed in, outermost first. */
export const providers = collectExports('providers');

/**
 * The Family tab's rows: `{order, section, icon, titleKey, routeName, component?}`.
 * component replaces LinkRow and receives its props.
 * Rows of one section, `activities` (order below 100) or `account`, share a card.
 */
export const familyRows = collectExports('familyRows').sort(
  (first, second) => first.order - second.order,
);

export function findRoute(name) {
  return routes.find((route) => route.name === name);
}

export function selectRoutes(sessionStatus) {
  return routes.filter(({ sessionStatuses = ['signedIn'] }) =>
    sessionStatuses.includes(sessionStatus),
  );
}
