/** The icon and tone of each result of getOccurrenceStatus. */
export const STATUS_STYLES = {
  done: { icon: 'checkmark', tone: 'success' },
  upcoming: { icon: 'alarm', tone: 'accent' },
  due: { icon: 'alarm', tone: 'warning' },
  missed: { icon: 'alert', tone: 'warning' },
};
