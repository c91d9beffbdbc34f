import {
  convertToDisplayDate,
  convertToWallClock,
  formatWallClockDate,
  parseWallClock,
} from '../calendar/wallClock';

const DESTINATION = { routeName: 'Routines', params: {} };

/** Yesterday's routine that was marked done today must not read as today's. */
function describeOtherDate({ routine, occurredAt }, { translate, formatDate, timeZone }) {
  const itemDate = formatWallClockDate(convertToWallClock(Date.parse(occurredAt), timeZone));
  if (routine.date === itemDate) return null;
  const day = formatDate(convertToDisplayDate(parseWallClock(routine.date)), 'weekday');
  return translate('routines.status.forDay', { day });
}

export function describeRoutineDone(item, context) {
  const member = context.findMember(item.memberId);
  const key = member?.role === 'family' ? 'routines.status.doneBy' : 'routines.status.done';
  return {
    icon: 'checkmark',
    tone: 'success',
    title: item.routine.title,
    details: [describeOtherDate(item, context)],
    describeTime: (time) => context.translate(key, { time, name: member?.displayName }),
    destination: DESTINATION,
  };
}

export function describeRoutineMissed({ routine }, { translate }) {
  return {
    icon: routine.missReason === 'device_offline' ? 'cloud-offline' : 'alert',
    tone: 'warning',
    title: routine.title,
    details: [translate(`routines.missReasons.${routine.missReason}`)],
    destination: DESTINATION,
  };
}
