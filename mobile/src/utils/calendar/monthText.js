import { monthsInYear } from 'date-fns/constants';

/** "January 2027", for a result of getMonthIndex. With style `shortMonth` it is "Jan". */
export function describeMonth(monthIndex, { translate }, style = 'monthYear') {
  const month = translate(
    `calendar.${style === 'shortMonth' ? 'shortMonths' : 'months'}.${monthIndex % monthsInYear}`,
  );
  return style === 'shortMonth' ? month : `${month} ${Math.floor(monthIndex / monthsInYear)}`;
}
