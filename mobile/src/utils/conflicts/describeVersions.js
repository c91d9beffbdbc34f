// Puts two versions of a row into users' words, for the conflict card.
import { TZDate } from '@date-fns/tz';
import { sortCards } from '../noticeboard/cardOrder';
import { describeDays, describeTimeOfDay } from '../schedules/scheduleText';
import { describeEvent } from './describeEvent';
import { describeStory } from './describeStory';

/**
 * One value of a row.
 * @typedef {object} Line
 * @property {string} [label]
 * @property {string} [key] Pairs the line with that of the other version. The default is label.
 * @property {string | null} [text]
 * @property {*} [identity] Compared in place of text.
 * @property {object[]} [mediaItems]
 * @property {object | null} [recording]
 *
 * @typedef {{locale: object, cards?: object[], stories?: object[]}} DescriptionContext
 */

const describeFlag = (isOn, translate) => translate(isOn ? 'common.yes' : 'common.no');

function describeAlbum({ title, itemCount }, otherAlbum, { locale: { translate } }) {
  return [
    { label: translate('albums.form.label'), text: title },
    {
      label: translate('conflicts.fields.albumItems'),
      text: translate('stories.itemCount', { count: itemCount }),
    },
  ];
}

function describeCard(card, otherCard, { locale: { translate }, cards }) {
  const sortedCards = sortCards([...cards.filter(({ id }) => id !== card.id), card]);
  const position = sortedCards.indexOf(card) + 1;
  return [
    { label: translate('noticeboard.editor.label'), text: card.label },
    { label: translate('noticeboard.editor.value'), text: card.value },
    {
      label: translate('conflicts.fields.position'),
      text: translate('noticeboard.position', { position, total: sortedCards.length }),
      identity: card.order,
    },
  ];
}

function describeNote(
  { text, recordingId, recording, expiresAt },
  otherNote,
  { locale, timeZone },
) {
  const { translate, formatDate, formatTime } = locale;
  const expiry = new TZDate(expiresAt, timeZone);
  return [
    { label: translate('conflicts.fields.note'), text },
    { label: translate('conflicts.fields.voice'), identity: recordingId ?? null, recording },
    {
      label: translate('conflicts.fields.shownUntil'),
      text: `${formatDate(expiry, 'full')}\n${formatTime(expiry)}`,
    },
  ];
}

function describeRoutine(routine, otherRoutine, { locale }) {
  const { translate } = locale;
  const describeSwitch = (name) => ({
    label: translate(`routines.editor.${name}.title`),
    text: describeFlag(routine[name], translate),
  });
  return [
    { label: translate('routines.editor.title'), text: routine.title },
    {
      label: translate('schedules.editor.time'),
      text: describeTimeOfDay(routine.timeOfDay, locale),
    },
    { label: translate('schedules.editor.days'), text: describeDays(routine.days, locale) },
    { label: translate('routines.editor.note'), text: routine.note },
    describeSwitch('enabled'),
    describeSwitch('alertsWhenMissed'),
  ];
}

function describeSchedule({ storyId, timeOfDay, days, enabled }, otherSchedule, context) {
  const { locale, stories } = context;
  const { translate } = locale;
  const fallbackKey = storyId ? 'schedules.storyDeleted' : 'schedules.automaticStory.title';
  return [
    {
      label: translate('schedules.editor.story'),
      text: stories.find(({ id }) => id === storyId)?.title ?? translate(fallbackKey),
      identity: storyId,
    },
    { label: translate('schedules.editor.time'), text: describeTimeOfDay(timeOfDay, locale) },
    { label: translate('schedules.editor.days'), text: describeDays(days, locale) },
    { label: translate('conflicts.fields.offered'), text: describeFlag(enabled, translate) },
  ];
}

function describeSender({ name, isBlocked }, otherSender, { locale: { translate } }) {
  return [
    { label: translate('messages.editor.name'), text: name },
    { label: translate('conflicts.fields.blocked'), text: describeFlag(isBlocked, translate) },
  ];
}

function describeSettings(settings, otherSettings, { locale }) {
  const { translate, formatDuration } = locale;
  const { fontScale, language, theme, simpleMode, weatherLocation, autoReturnSec } = settings;
  const { quietHours, announcesArrivals, showsPhotoFrame } = settings;
  const describeRange = ({ start, end }) =>
    translate('common.time.range', {
      start: describeTimeOfDay(start, locale),
      end: describeTimeOfDay(end, locale),
    });
  return [
    {
      label: translate('settings.textSize.title'),
      text: translate('settings.percent', { percent: fontScale }),
    },
    { label: translate('account.language'), text: translate(`conflicts.languages.${language}`) },
    { label: translate('settings.theme.title'), text: translate(`settings.theme.${theme}`) },
    { label: translate('settings.simpleMode.title'), text: describeFlag(simpleMode, translate) },
    { label: translate('photoFrame.title'), text: describeFlag(showsPhotoFrame, translate) },
    {
      label: translate('settings.weather.title'),
      text: weatherLocation && (weatherLocation.name ?? translate('weather.location.unnamed')),
    },
    { label: translate('settings.autoReturn.title'), text: formatDuration(autoReturnSec) },
    {
      label: translate('care.quietHours.title'),
      text: quietHours && describeRange(quietHours),
    },
    {
      label: translate('conflicts.fields.announcesArrivals'),
      text: describeFlag(announcesArrivals, translate),
    },
  ];
}

const getTitle = ({ title }) => title;

/** Each editable resource's icon, a row's name, and describeRow(row, otherRow, context). */
export const ROW_DESCRIBERS = {
  albums: { icon: 'albums', getName: getTitle, describeRow: describeAlbum },
  events: { icon: 'calendar', getName: getTitle, describeRow: describeEvent },
  messageSenders: {
    icon: 'call',
    getName: ({ displayNumber }) => displayNumber,
    describeRow: describeSender,
  },
  notes: {
    icon: 'chatbubble',
    getName: ({ text }, { translate }) => text || translate('conflicts.values.voiceMessage'),
    describeRow: describeNote,
  },
  noticeCards: { icon: 'reader', getName: ({ label }) => label, describeRow: describeCard },
  remoteSettings: { icon: 'settings', describeRow: describeSettings },
  routines: { icon: 'checkmark-done', getName: getTitle, describeRow: describeRoutine },
  schedules: {
    icon: 'alarm',
    getName: ({ timeOfDay }, locale) => timeOfDay && describeTimeOfDay(timeOfDay, locale),
    describeRow: describeSchedule,
  },
  stories: { icon: 'book', getName: getTitle, describeRow: describeStory },
};

/**
 * Returns the lines of row that differ in otherRow. Without otherRow, that is each one with a value.
 * @param {DescriptionContext} context
 * @returns {Line[]}
 */
export function describeDifferences(resourceName, row, otherRow, context) {
  const { describeRow } = ROW_DESCRIBERS[resourceName];
  const listLines = (...rows) =>
    describeRow(...rows, context).map((line) => ({ key: line.label, ...line }));
  const getValue = (line) => String(line?.identity ?? line?.text ?? '');
  const otherLines = otherRow ? listLines(otherRow, row) : [];
  const otherLinesByKey = new Map(otherLines.map((line) => [line.key, line]));
  return listLines(row, otherRow).filter(
    (line) => getValue(line) !== getValue(otherLinesByKey.get(line.key)),
  );
}
