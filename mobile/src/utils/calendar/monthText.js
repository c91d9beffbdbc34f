import { capitalizeFirstLetter } from '../text';
import { convertToDisplayDate, getMonthStart } from './wallClock';

/** "January 2027", for a result of getMonthIndex. With style `shortMonth` it is "Jan". */
export function describeMonth(monthIndex, { formatDate }, style = 'monthYear') {
  return capitalizeFirstLetter(formatDate(convertToDisplayDate(getMonthStart(monthIndex)), style));
}
