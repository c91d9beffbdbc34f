import { parseWallClock } from '../../../src/utils/calendar/wallClock';
import { selectRoutineLine } from '../../../src/utils/routines/homeLine';
import { buildRoutinePlan } from '../../../src/utils/routines/occurrences';
import { deferPrompt, findDuePrompt } from '../../../src/utils/routines/routinePrompts';

const MINUTE_MS = 60_000;
const MORNING = {
  id: 'morning',
  timeOfDay: '08:00',
  days: [0, 1, 2, 3, 4, 5, 6],
  enabled: true,
  activeSince: '2027-01-01T00:00:00Z',
};
const EVENING = { ...MORNING, id: 'evening', timeOfDay: '20:00' };

const parseTime = (timeOfDay) => parseWallClock(`2027-01-12T${timeOfDay}`);
const buildPlan = (routines, completions = []) => buildRoutinePlan(routines, completions, 'UTC');

/** Returns the times at which plan prompts during hourCount hours, when each answer is Later. */
function simulatePromptTimes(plan, fromAtMs, hourCount = 5) {
  const promptTimes = [];
  let deferrals = {};
  for (let atMs = fromAtMs; atMs < fromAtMs + hourCount * 60 * MINUTE_MS; atMs += MINUTE_MS) {
    const prompt = findDuePrompt(plan, deferrals, atMs);
    if (!prompt) continue;
    promptTimes.push(new Date(atMs).toISOString().slice(11, 16));
    deferrals = deferPrompt(deferrals, prompt, atMs);
  }
  return promptTimes.join(' ');
}

test.each([
  ['07:00', '08:00 08:15 08:30 08:45 09:00'],
  ['08:14', '08:14 08:30 08:45 09:00'],
  ['08:35', '08:35 08:45 09:00 09:15 09:30'],
  ['09:31', '09:31 09:45'],
  ['10:00', ''],
])('a device that is free from %s asks at "%s"', (startTime, expectedTimes) => {
  expect(simulatePromptTimes(buildPlan([MORNING]), parseTime(startTime))).toBe(expectedTimes);
});

test.each([
  ['paused', { enabled: false }],
  ['for other days', { days: [1, 3] }],
  ['added after its time', { activeSince: '2027-01-12T08:01:00Z' }],
])('a routine that is %s does not ask', (_description, changes) => {
  expect(simulatePromptTimes(buildPlan([{ ...MORNING, ...changes }]), parseTime('07:00'))).toBe('');
});

test('after midnight, a late-evening routine keeps its own date', () => {
  const plan = buildPlan([{ ...MORNING, timeOfDay: '23:30', days: [1] }]);

  expect(findDuePrompt(plan, {}, parseTime('00:15')).occurrence.date).toBe('2027-01-11');
});

test('a deferred routine that is moved asks at its new time', () => {
  const prompt = findDuePrompt(buildPlan([MORNING]), {}, parseTime('08:00'));
  const deferrals = deferPrompt({}, prompt, parseTime('08:00'));
  const plan = buildPlan([{ ...MORNING, timeOfDay: '08:05' }]);

  expect(findDuePrompt(plan, deferrals, parseTime('08:05'))).toBeDefined();
});

test.each([
  ['skips', '2027-03-14', '02:30', '07:30 07:45 08:00 08:15 08:30'],
  ['repeats', '2027-11-07', '01:30', '05:30 05:45 06:00 06:15 06:30'],
])('a time that the clock change %s has one series of prompts', (_, date, timeOfDay, expected) => {
  const plan = buildRoutinePlan([{ ...MORNING, timeOfDay }], [], 'America/Toronto');

  expect(simulatePromptTimes(plan, Date.parse(`${date}T05:00Z`))).toBe(expected);
});

test.each([
  ['06:00', [], 'morning upcoming'],
  ['08:30', [], 'morning due'],
  ['12:00', [], 'morning missed'],
  ['12:00', ['morning'], 'morning done'],
  ['19:00', ['morning'], 'evening upcoming'],
  ['21:00', ['morning', 'evening'], 'evening done'],
])('at %s with %j done, Home shows "%s"', (timeOfDay, doneIds, expectedLine) => {
  const completions = doneIds.map((routineId) => ({ routineId, date: '2027-01-12' }));
  const plan = buildPlan([EVENING, MORNING], completions);

  const { occurrence, status } = selectRoutineLine(plan, parseTime(timeOfDay));

  expect(`${occurrence.routine.id} ${status}`).toBe(expectedLine);
});

test('Home does not show the completion of the day before', () => {
  const plan = buildPlan(
    [{ ...MORNING, days: [1] }],
    [{ routineId: 'morning', date: '2027-01-11' }],
  );

  expect(selectRoutineLine(plan, parseTime('07:00'))).toBeNull();
});
