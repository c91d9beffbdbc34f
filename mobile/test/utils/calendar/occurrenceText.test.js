import { createLocale } from '../../../src/i18n';
import { listOccurrences } from '../../../src/utils/calendar/occurrences';
import {
  describeOccurrence,
  describeStart,
  describeTimeSpan,
} from '../../../src/utils/calendar/occurrenceText';
import { convertToWallClock, parseWallClock } from '../../../src/utils/calendar/wallClock';
import { buildAllDayRow, buildEventRow } from '../../support/events';

function findNextOccurrence(event, afterMs) {
  return listOccurrences([event], { afterMs, maxCount: 1 })[0];
}

function normalizeSpaces(text) {
  return text.replaceAll('\u00A0', ' ');
}

test.each([
  ['2027-01-16T21:00:00-05:00', 'Demain'],
  ['2027-01-17T00:00:00-05:00', 'Aujourd’hui'],
  ['2027-01-17T23:59:00-05:00', 'Aujourd’hui'],
])('in Montréal at %s, a birthday on January 17 is "%s"', (instant, expectedDay) => {
  const nowMs = convertToWallClock(new Date(instant), 'America/Montreal');
  const occurrence = findNextOccurrence(
    buildAllDayRow('1968-01-17', { recurrence: 'yearly' }),
    nowMs,
  );

  expect(describeOccurrence(occurrence, nowMs, createLocale('fr')).dayAndTime).toBe(expectedDay);
});

test.each([
  ['2027-01-11T20:00', 'Next · Tomorrow at 2:30 p.m.'],
  ['2027-01-12T10:24', 'Next · Today at 2:30 p.m.'],
  ['2027-01-12T14:30', 'Now · Until 4:00 p.m.'],
])('at %s the headline is "%s"', (time, expectedHeadline) => {
  const nowMs = parseWallClock(time);
  const occurrence = findNextOccurrence(buildEventRow(), nowMs);

  const { headline } = describeOccurrence(occurrence, nowMs, createLocale('en'));

  expect(normalizeSpaces(headline)).toBe(expectedHeadline);
});

test.each([
  ['en', '2027-01-10T15:00', 'Today · Until January 20'],
  ['en', '2027-01-14T10:00', 'Today · Until Wednesday'],
  ['en', '2027-01-19T10:00', 'Today · Until tomorrow'],
  ['en', '2027-01-20T08:00', 'Now · Until 9:00 a.m.'],
  ['fr', '2027-01-13T10:00', 'Aujourd’hui · Jusqu’au 20 janvier'],
  ['fr', '2027-01-14T10:00', 'Aujourd’hui · Jusqu’à mercredi'],
])('in %s at %s, a multi-day event in progress reads "%s"', (language, time, expectedHeadline) => {
  const nowMs = parseWallClock(time);
  const event = buildEventRow({ start: '2027-01-10T14:30:00', end: '2027-01-20T09:00:00' });

  const { headline } = describeOccurrence(
    findNextOccurrence(event, nowMs),
    nowMs,
    createLocale(language),
  );

  expect(normalizeSpaces(headline)).toBe(expectedHeadline);
});

test.each([
  [{}, '2:30 to 4:00 p.m.'],
  [{ end: '2027-01-12T14:30:00' }, '2:30 p.m.'],
  [{ end: '2027-01-13T00:00:00' }, '2:30 p.m. to 12:00 a.m.'],
  [{ end: '2027-01-13T09:00:00' }, 'From 2:30 p.m.'],
  [{ start: '2027-01-11T09:00:00' }, 'Until 4:00 p.m.'],
  [{ start: '2027-01-11T09:00:00', end: '2027-01-13T09:00:00' }, 'All day'],
  [{ allDay: true }, 'All day'],
  [{ allDay: true, end: '2027-01-17T23:59:00' }, 'All day'],
])('on January 12, the time span with %j is "%s"', (overrides, expectedText) => {
  const occurrence = findNextOccurrence(buildEventRow(overrides), 0);

  const text = describeTimeSpan(occurrence, parseWallClock('2027-01-12'), createLocale('en'));

  expect(normalizeSpaces(text)).toBe(expectedText);
});

test.each([
  ['en', '2027-01-12T18:00:00', 'Today 6:00 p.m.'],
  ['en', '2027-01-15T09:30:00', 'Fri 9:30 a.m.'],
  ['en', '2027-01-19T09:30:00', 'Jan 19, 9:30 a.m.'],
  ['en', '2028-03-03T09:30:00', 'March 3, 2028, 9:30 a.m.'],
  ['fr', '2027-01-15T09:00:00', 'Ven. 9 h'],
  ['fr', '2028-03-01T09:30:00', '1er mars 2028, 9 h 30'],
])('in %s, a later event at %s is labelled "%s"', (language, start, expectedLabel) => {
  const nowMs = parseWallClock('2027-01-12T10:00');
  const occurrence = findNextOccurrence(buildEventRow({ start, end: start }), nowMs);

  const label = describeStart(occurrence, nowMs, createLocale(language));

  expect(normalizeSpaces(label)).toBe(expectedLabel);
});

test.each([
  ['2028-01-01', 'Saturday'],
  ['2028-01-20', 'January 20, 2028'],
])('on December 29, an event on %s is on "%s"', (date, expectedDay) => {
  const nowMs = parseWallClock('2027-12-29T10:00');
  const occurrence = findNextOccurrence(buildAllDayRow(date), nowMs);

  expect(describeOccurrence(occurrence, nowMs, createLocale('en')).day).toBe(expectedDay);
});
